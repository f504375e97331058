package seed

import (
	"context"
	"time"

	"degul.app/server/internal/goods"
)

type goodsTagRecord struct {
	Store   string
	Label   string
	Age     time.Duration
	By      []string
	SoldOut bool `yaml:"soldOut"`
}

func (s *seeder) createGoodsTags(ctx context.Context) error {
	return createFromFile(ctx, "goods.yaml", func(ctx context.Context, record goodsTagRecord) (err error) {
		s.age = record.Age
		var tag goods.Tag
		for _, nickname := range record.By {
			tag, err = s.services.Goods.AddTag(ctx, s.memberByName[nickname], s.storeIDByName[record.Store], record.Label)
			if err != nil {
				return err
			}
		}
		if record.SoldOut {
			_, err = s.services.Goods.ReportAvailability(ctx, s.memberByName[record.By[0]], tag.ID, goods.SoldOut)
		}
		return err
	})
}
