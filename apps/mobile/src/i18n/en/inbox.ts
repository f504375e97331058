export const inbox = {
  title: 'Inbox',
  unread: 'Unread',
  unreadLabel: 'Inbox, {{total}} unread',
  emptyTitle: 'Nothing new yet',
  emptyMessage: 'Comments, likes and sightings of the goods you watch arrive here.',
  groupedLike_one: '{{nickname}} and {{count}} other liked your post',
  groupedLike_other: '{{nickname}} and {{count}} others liked your post',
};

export const notifications = {
  comment: '{{nickname}} commented on your post',
  reply: '{{nickname}} replied to you',
  like: '{{nickname}} liked your post',
  review: '{{nickname}} reviewed {{store}}',
  store_post: '{{store}} has a new post',
  goods_seen: '‘{{label}}’ was seen at {{store}}',
  content_hidden: 'A moderator hid something you added',
  profile_reset: 'A moderator reset your nickname and photo. You can choose new ones under Me.',
  content_restored: 'Something you added is visible again',
  report_actioned: 'We acted on your report. Thank you.',
  report_dismissed: 'We reviewed your report and took no action.',
};
