package seed

import "context"

// subscriptionRecord lists the stores that a member saved and the goods that they watch.
type subscriptionRecord struct {
	Member string
	Stores []string
	Goods  []string
}

func (s *seeder) createSubscriptions(ctx context.Context) error {
	return createFromFile(ctx, "subscriptions.yaml", func(ctx context.Context, record subscriptionRecord) error {
		member := s.memberByNickname[record.Member]
		for _, storeName := range record.Stores {
			if err := s.services.Stores.SaveStore(ctx, member, s.storeIDByName[storeName]); err != nil {
				return err
			}
		}
		for _, label := range record.Goods {
			if _, err := s.services.Goods.CreateWatch(ctx, member, label); err != nil {
				return err
			}
		}
		return nil
	})
}
