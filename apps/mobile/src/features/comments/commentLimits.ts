export const maxCommentLength = 300;
