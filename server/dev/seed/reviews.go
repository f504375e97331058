package seed

import (
	"context"
	"time"

	"degul.app/server/internal/reviews"
)

type reviewRecord struct {
	Store  string
	Age    time.Duration
	Author string
	Rating int
	Text   string
}

func (s *seeder) createReviews(ctx context.Context) error {
	return createFromFile(ctx, "reviews.yaml", func(ctx context.Context, record reviewRecord) error {
		s.age = record.Age
		input := reviews.Input{Rating: record.Rating, Text: record.Text}
		review, err := s.services.Reviews.SaveReview(ctx, s.memberByNickname[record.Author], s.storeIDByName[record.Store], input)
		s.contentIDByText[review.Text] = review.ID
		return err
	})
}
