package seed

import (
	"context"

	"degul.app/server/internal/posts"
)

func (s *seeder) createPost(ctx context.Context, record postRecord) error {
	s.age = record.Age
	author := s.memberByName[record.Author]
	imageURLs, err := s.uploadImages(ctx, author, "posts", record.Images...)
	if err != nil {
		return err
	}

	input := posts.Input{Text: record.Text, Kind: record.Kind, ImageURLs: imageURLs}
	if record.Store != "" {
		input.StoreID = new(s.storeIDByName[record.Store])
	}
	post, err := s.services.Posts.CreatePost(ctx, author, input, nil)
	if err != nil {
		return err
	}

	// The likes come from the end of the list, which leaves the first test login posts to like.
	for _, member := range s.members[len(s.members)-record.Likes:] {
		if _, err := s.services.Posts.SetLike(ctx, member, post.ID, true); err != nil {
			return err
		}
	}
	return nil
}
