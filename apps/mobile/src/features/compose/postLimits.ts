export const maxPostTextLength = 300;
export const maxPostImageCount = 4;
