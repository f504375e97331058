export const moderation = {
  report: 'Report',
  reportTitle: 'Why are you reporting this?',
  reportMessage: "A moderator will look at it. The author won't know who reported.",
  reported: 'Report sent. Thank you.',
  hide: 'Hide',
  hideTitle: 'Why hide this?',
  hideMessage: 'The author sees this reason.',
  hideDone: 'Hidden from other members',
  hidden: 'Hidden',
  unhide: 'Unhide',
  unhideDone: 'Visible again',
  dismiss: 'Dismiss',
  dismissDone: 'Reports dismissed',
  suspend: 'Suspend',
  suspendTitle: 'Suspend this member?',
  suspendMessage: "They can still read, but can't publish until you end the suspension.",
  suspendDone: 'Member suspended',
  suspended: 'Suspended',
  unsuspend: 'End suspension',
  unsuspendDone: 'Suspension ended',
  resetProfile: 'Reset profile',
  resetProfileTitle: 'Why reset this profile?',
  resetProfileMessage:
    "Their photo is deleted and their nickname becomes a random one. This can't be undone.",
  resetProfileDone: 'Nickname and photo reset',
  dismissTitle: 'Dismiss these reports?',
  dismissMessage: 'The reporters are told that no action was taken.',
};

export const reasons = {
  spam: 'Spam',
  scam: 'Scam',
  harassment: 'Harassment',
  inappropriate: 'Inappropriate',
  false_information: 'False information',
  closed_down: 'Closed down',
  other: 'Other',
};

export const targets = {
  post: 'Post',
  comment: 'Comment',
  review: 'Review',
  store: 'Store',
  goods_tag: 'Goods tag',
  user: 'Member',
};

export const reports = {
  title: 'Reports',
  moderator: 'Moderator',
  open: 'Open',
  actioned: 'Actioned',
  dismissed: 'Dismissed',
  actionedBy: 'Actioned by {{nickname}}',
  dismissedBy: 'Dismissed by {{nickname}}',
  count_one: '{{count}} report',
  count_other: '{{count}} reports',
  targetDeleted: 'Since deleted',
  emptyTitle: 'No reports here',
  emptyOpenMessage: 'All clear. New reports also arrive by mail.',
  emptyResolvedMessage: 'Reports move here once a moderator has decided on them.',
};

export const blocks = {
  title: 'Blocked members',
  block: 'Block',
  unblock: 'Unblock',
  blockMember: 'Block {{nickname}}',
  confirmTitle: 'Block {{nickname}}?',
  confirmMessage:
    "You won't see their posts, comments, reviews or stores. You can unblock them in Settings.",
  blocked: '{{nickname}} is blocked',
  unblocked: '{{nickname}} is unblocked',
  profileTitle: 'You blocked {{nickname}}',
  profileMessage: 'Unblock them to see what they share.',
  emptyTitle: "You haven't blocked anyone",
  emptyMessage: 'To block a member, open the menu on their post or profile.',
};
