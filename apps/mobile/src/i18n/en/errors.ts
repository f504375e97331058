import type { FieldError, ProblemCode } from '@degul/api-client';

export const errors = {
  network: "Couldn't reach Degul. Check your connection and try again.",
  storeRemoved: 'That store was removed. Choose another or remove the tag.',
  parentRemoved: 'That comment was deleted. Cancel the reply to post yours as a comment.',
  cannotOpen: 'No app on this phone can open that.',
};

export const problems: Record<ProblemCode, string> = {
  malformed_request: "That didn't work. Update the app and try again.",
  validation_failed: 'Check what you entered and try again.',
  unauthenticated: 'Your session has ended. Sign in again.',
  sign_in_refused: "Sign-in didn't go through. Please try again.",
  forbidden: "You don't have permission to do that.",
  nickname_required: 'Choose a nickname first.',
  nickname_taken: 'That nickname is taken.',
  not_found: 'This is no longer available.',
  method_not_allowed: "That didn't work. Update the app and try again.",
  body_too_large: 'That is too large to send. Photos can be up to 5 MB.',
  image_too_large: 'That photo is too large. The limit is 5 MB.',
  image_unsupported: 'Photos must be JPEG or PNG.',
  image_corrupt: 'That photo is damaged. Choose another.',
  unavailable: 'Degul is busy right now. Try again in a moment.',
  internal: 'Something went wrong. Please try again.',
  suspended: 'Your account is suspended, so you can read but not post. Contact us from Settings.',
  limit_reached: 'This list is full. It can hold 100.',
  rate_limited: "That's a lot at once. Wait a minute and try again.",
};

export const fieldErrors: Record<FieldError['code'], string> = {
  required: 'This is required.',
  too_short: 'Use at least {{limit}} characters.',
  too_long: 'Use {{limit}} characters or fewer.',
  too_many: 'Choose up to {{limit}}.',
  invalid: "This has a format or a character that can't be used.",
  not_found: 'This is no longer available.',
  blocked_word: "This has a word that isn't allowed on Degul.",
};

export const crash = {
  title: 'Something broke',
  message: "We've been told about it. Your post draft is safe.",
  restart: 'Start again',
};
