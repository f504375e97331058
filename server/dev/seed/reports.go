package seed

import (
	"context"
	"time"

	"github.com/google/uuid"

	"degul.app/server/internal/access"
	"degul.app/server/internal/moderation"
)

const moderatorNickname = "degul_mod"

type reportRecord struct {
	Age       time.Duration
	Type      moderation.TargetType
	Target    string
	Reason    access.Reason
	Reporters []string `yaml:"by"`
	Action    moderation.ActionType
}

func (s *seeder) createReports(ctx context.Context) error {
	return createFromFile(ctx, "reports.yaml", func(ctx context.Context, record reportRecord) error {
		s.age = record.Age
		targetID, err := s.findTargetID(record)
		if err != nil {
			return err
		}

		target := moderation.Target{Type: record.Type, ID: targetID}
		for _, nickname := range record.Reporters {
			if _, err := s.services.Moderation.CreateReport(ctx, s.memberByNickname[nickname], target, record.Reason); err != nil {
				return err
			}
		}

		if record.Action == "" {
			return nil
		}
		action := moderation.Action{Type: record.Action, Target: target, Reason: &record.Reason}
		return s.services.Moderation.ApplyAction(ctx, s.memberByNickname[moderatorNickname], action)
	})
}

func (s *seeder) findTargetID(record reportRecord) (uuid.UUID, error) {
	if record.Type == moderation.TargetStore {
		return s.storeIDByName[record.Target], nil
	}
	return s.findContentID(record.Target)
}
