package app

import (
	"context"

	"degul.app/server/internal/httpapi"
	"degul.app/server/internal/jobs"
	"degul.app/server/internal/outbox"
)

func registerJobs(worker *jobs.Worker, services httpapi.Services) {
	worker.Handlers = map[outbox.JobType]jobs.Handler{
		outbox.JobDeliverNotifications: jobs.NewHandler(services.Notifications.DeliverActivity),
		outbox.JobMailReport:           jobs.NewHandler(services.Moderation.SendReportMail),
		outbox.JobRevokeLink:           jobs.NewHandler(services.Auth.RevokeUnusedLink),
		outbox.JobPurgeImages: func(ctx context.Context, _ []byte) error {
			return services.Media.PurgeDeletedImages(ctx)
		},
	}
	worker.Cleanups = []func(context.Context) error{
		services.Auth.DeleteExpiredTokens,
		services.Goods.DeleteExpiredReports,
		services.Media.DeleteExpiredUploads,
	}
}
