package app

import (
	"degul.app/server/internal/accounts"
	"degul.app/server/internal/auth"
	"degul.app/server/internal/config"
	"degul.app/server/internal/httpapi"
	"degul.app/server/internal/media"
	"degul.app/server/internal/posts"
	"degul.app/server/internal/stores"
)

func (a *App) createServices(cfg config.Config, dependencies Dependencies) httpapi.Services {
	pool, now := a.Pool, dependencies.Now

	var services httpapi.Services
	services.Media = &media.Service{Pool: pool, Bucket: a.bucket, PublicURL: cfg.PublicURL, Now: now}
	services.Accounts = &accounts.Service{Pool: pool, Media: services.Media, Now: now}
	services.Auth = &auth.Service{
		Pool:       pool,
		Accounts:   services.Accounts,
		Verifiers:  dependencies.Verifiers,
		SigningKey: []byte(cfg.TokenSigningKey),
		Now:        now,
	}
	services.Stores = &stores.Service{Pool: pool, Media: services.Media, Now: now}
	services.Posts = &posts.Service{Pool: pool, Media: services.Media, Now: now}
	return services
}
