package identity

import (
	"fmt"

	"degul.app/server/internal/apperror"
)

// The cause can quote a provider's response, so it stays outside the message that the client receives.

func newRefusedError(cause error) error {
	refused := apperror.New(apperror.KindUnauthenticated, "sign_in_refused", "the credential is invalid")
	return fmt.Errorf("%w: %w", refused, cause)
}

func newUnavailableError(cause error) error {
	unavailable := apperror.New(apperror.KindUnavailable, "unavailable", "the sign-in provider is unavailable")
	return fmt.Errorf("%w: %w", unavailable, cause)
}
