import { getSession, isMember } from '../../auth/session';
import { openSheet } from '../../components/overlays/sheetState';
import { SignInSheet } from './SignInSheet';

/** Runs `action` for a member. A visitor first signs in and chooses a nickname, or dismisses the sheet. */
export function requireMember(action?: () => void): void {
  if (isMember(getSession()?.user)) {
    action?.();
  } else {
    openSheet(<SignInSheet onSignedIn={action} />);
  }
}
