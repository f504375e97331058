package app

import (
	"cmp"

	"degul.app/server/internal/accounts"
	"degul.app/server/internal/auth"
	"degul.app/server/internal/comments"
	"degul.app/server/internal/config"
	"degul.app/server/internal/deletion"
	"degul.app/server/internal/goods"
	"degul.app/server/internal/httpapi"
	"degul.app/server/internal/media"
	"degul.app/server/internal/moderation"
	"degul.app/server/internal/notifications"
	"degul.app/server/internal/posts"
	"degul.app/server/internal/reviews"
	"degul.app/server/internal/search"
	"degul.app/server/internal/storedetail"
	"degul.app/server/internal/stores"
	"degul.app/server/internal/transaction"
	"degul.app/server/internal/validation"
)

func (a *App) createServices(cfg config.Config, dependencies Dependencies) httpapi.Services {
	pool, now, logger := a.Pool, dependencies.Now, dependencies.Logger
	runner := &transaction.Runner{Pool: pool, Bus: a.bus, OnJobsCommitted: a.Worker.SignalRelay}
	blockedWords := validation.ParseBlockedWords(cmp.Or(cfg.BlockedWords, validation.DefaultBlockedWords))

	services := httpapi.Services{
		Gazetteer:     dependencies.Gazetteer,
		Media:         &media.Service{Pool: pool, Transactions: runner, Bucket: a.bucket, PublicURL: cfg.PublicURL, Now: now},
		Comments:      &comments.Service{Pool: pool, Transactions: runner, BlockedWords: blockedWords, Now: now},
		Reviews:       &reviews.Service{Pool: pool, Transactions: runner, BlockedWords: blockedWords, Now: now},
		Goods:         &goods.Service{Pool: pool, Transactions: runner, BlockedWords: blockedWords, Now: now},
		Notifications: &notifications.Service{Pool: pool, Transactions: runner},
	}
	services.Accounts = &accounts.Service{
		Pool: pool, Transactions: runner, BlockedWords: blockedWords, Now: now,
		Media: services.Media,
	}
	services.Moderation = &moderation.Service{
		Pool: pool, Transactions: runner, Now: now,
		Accounts: services.Accounts, Mailer: dependencies.Mailer, ModeratorEmail: cfg.Operator.ModeratorEmail,
	}
	services.Auth = &auth.Service{
		Pool: pool, Now: now,
		Accounts: services.Accounts, Verifiers: dependencies.Verifiers,
		SigningKey: []byte(cfg.TokenSigningKey), VerifiedTokens: auth.NewTokenCache(),
	}
	services.Posts = &posts.Service{
		Pool: pool, Transactions: runner, BlockedWords: blockedWords, Now: now,
		Media: services.Media,
	}
	services.Stores = &stores.Service{
		Pool: pool, Transactions: runner, BlockedWords: blockedWords, Now: now,
		Media: services.Media, Geocoder: dependencies.Gazetteer,
	}
	services.StoreDetail = &storedetail.Service{Pool: pool, Stores: services.Stores}
	services.Search = &search.Service{
		Pool: pool, Logger: logger,
		Stores: services.Stores, StatementTimeout: cfg.SearchTimeout,
	}
	services.Deletion = &deletion.Service{
		Transactions: runner, Logger: logger, Now: now,
		Auth: services.Auth, Media: services.Media, Posts: services.Posts, Stores: services.Stores,
	}
	return services
}
