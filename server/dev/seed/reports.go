package seed

import (
	"cmp"
	"context"
	"time"

	"degul.app/server/internal/access"
	"degul.app/server/internal/moderation"
)

const moderatorNickname = "degul_mod"

type reportRecord struct {
	Age    time.Duration
	Type   moderation.TargetType
	Target string
	Reason access.Reason
	By     []string
	Action moderation.ActionType
}

func (s *seeder) createReports(ctx context.Context) error {
	return createFromFile(ctx, "reports.yaml", func(ctx context.Context, record reportRecord) error {
		s.age = record.Age
		target := moderation.Target{Type: record.Type, ID: cmp.Or(s.storeIDByName[record.Target], s.findContentID(record.Target))}
		for _, nickname := range record.By {
			if _, err := s.services.Moderation.CreateReport(ctx, s.memberByName[nickname], target, record.Reason); err != nil {
				return err
			}
		}

		if record.Action == "" {
			return nil
		}
		action := moderation.Action{Type: record.Action, Target: target, Reason: &record.Reason}
		return s.services.Moderation.ApplyAction(ctx, s.memberByName[moderatorNickname], action)
	})
}
