package seed

import (
	"context"
	"time"

	"degul.app/server/internal/goods"
)

type goodsTagRecord struct {
	Store     string
	Label     string
	Age       time.Duration
	Members   []string `yaml:"by"`
	IsSoldOut bool     `yaml:"soldOut"`
}

func (s *seeder) createGoodsTags(ctx context.Context) error {
	return createFromFile(ctx, "goods.yaml", func(ctx context.Context, record goodsTagRecord) (err error) {
		s.age = record.Age
		var tag goods.Tag
		for _, nickname := range record.Members {
			tag, err = s.services.Goods.AddTag(ctx, s.memberByNickname[nickname], s.storeIDByName[record.Store], record.Label)
			if err != nil {
				return err
			}
		}
		if record.IsSoldOut {
			_, err = s.services.Goods.ReportAvailability(ctx, s.memberByNickname[record.Members[0]], tag.ID, goods.SoldOut)
		}
		return err
	})
}
