/** The development server accepts any token. The seeded members below belong to the Kakao provider. */
export function listTestLogins(): { name: string; token: string }[] {
  return [
    { name: 'Collector', token: 'collector' },
    { name: 'Store owner', token: 'owner' },
    { name: 'Moderator', token: 'moderator' },
    { name: 'New member', token: `member-${Date.now()}-${Math.random()}` },
  ];
}
