package main

import (
	"context"

	"github.com/google/uuid"

	"degul.app/server/internal/access"
	"degul.app/server/internal/accounts"
	"degul.app/server/internal/app"
	"degul.app/server/internal/config"
	"degul.app/server/internal/deletion"
	"degul.app/server/internal/httpapi"
)

// memberOperation is an operator command that applies to one member.
type memberOperation func(ctx context.Context, services httpapi.Services, userID uuid.UUID) error

var memberOperations = map[string]memberOperation{
	"grant-moderator": func(ctx context.Context, services httpapi.Services, userID uuid.UUID) error {
		return services.Accounts.SetRole(ctx, userID, accounts.RoleModerator)
	},
	"revoke-moderator": func(ctx context.Context, services httpapi.Services, userID uuid.UUID) error {
		return services.Accounts.SetRole(ctx, userID, accounts.RoleMember)
	},
	"delete-account": func(ctx context.Context, services httpapi.Services, userID uuid.UUID) error {
		return services.Deletion.DeleteAccount(ctx, access.Viewer{UserID: userID}, deletion.Options{ShouldDeleteContent: true})
	},
}

// newMemberCommand leaves the jobs of operation in the outbox, where a running server finds them.
func newMemberCommand(operation memberOperation, nickname string) command {
	return func(ctx context.Context, cfg config.Config) error {
		dependencies, err := createDependencies(cfg)
		if err != nil {
			return err
		}
		application, err := app.New(ctx, cfg, dependencies)
		if err != nil {
			return err
		}
		defer application.Close()

		userID, err := application.Services.Accounts.FindUserID(ctx, nickname)
		if err != nil {
			return err
		}
		return operation(ctx, application.Services, userID)
	}
}
