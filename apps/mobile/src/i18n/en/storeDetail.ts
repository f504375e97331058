export const storeTabs = {
  reviews: {
    label: 'Reviews',
    emptyTitle: 'No reviews yet',
    emptyMessage: "Visitors' ratings show up here.",
  },
  feed: {
    label: 'Feed posts',
    emptyTitle: 'No posts about this store yet',
    emptyMessage: 'Been here? Share what you got.',
  },
  store: {
    label: 'Store posts',
    emptyTitle: 'No news from the owner yet',
    emptyMessage: 'Members who save the store hear about each new post.',
  },
};

export const mapApps = {
  kakao: 'Kakao Map',
  naver: 'Naver Map',
  apple: 'Apple Maps',
  google: 'Google Maps',
};

export const hours = {
  title: 'Opening hours',
  open: 'Open',
  closed: 'Closed',
  dayOff: 'Closed',
  allDay: '24 hours',
  until: 'until {{time}}',
  opensAt: 'opens {{time}}',
  check: 'See hours',
};

export const weekdays = {
  '1': 'Mon',
  '2': 'Tue',
  '3': 'Wed',
  '4': 'Thu',
  '5': 'Fri',
  '6': 'Sat',
  '7': 'Sun',
};

export const reviews = {
  write: 'Write review',
  edit: 'Edit review',
  submit: 'Save review',
  saved: 'Review saved',
  options: 'Review options',
  rating: 'Rating',
  ratingRequired: 'Choose a rating.',
  stars_one: '{{count}} star',
  stars_other: '{{count}} stars',
  placeholder: 'How were the machines, prices and staff?',
};
