package seed

import (
	"context"
	"time"

	"degul.app/server/internal/access"
	"degul.app/server/internal/posts"
)

type postRecord struct {
	Age       time.Duration
	Author    string
	Store     string
	Kind      posts.Kind
	LikeCount int `yaml:"likes"`
	Images    []string
	Text      string
	imageURLs []string
}

func (s *seeder) createPosts(ctx context.Context) error {
	return uploadAndCreateFromFile(ctx, "posts.yaml", s.uploadPostImages, s.createPost)
}

func (s *seeder) uploadPostImages(ctx context.Context, record *postRecord) (err error) {
	record.imageURLs, err = s.uploadImages(ctx, s.memberByNickname[record.Author], "posts", record.Images...)
	return err
}

func (s *seeder) createPost(ctx context.Context, record *postRecord) error {
	s.age = record.Age
	input := posts.Input{Text: record.Text, Kind: record.Kind, ImageURLs: record.imageURLs}
	if record.Store != "" {
		input.StoreID = new(s.storeIDByName[record.Store])
	}
	post, err := s.services.Posts.CreatePost(ctx, s.memberByNickname[record.Author], input, nil)
	if err != nil {
		return err
	}
	s.contentIDByText[post.Text] = post.ID

	for _, member := range s.listLastMembers(record.LikeCount + len(record.Images)) {
		if _, err := s.services.Posts.RecordView(ctx, member, post.ID); err != nil {
			return err
		}
	}
	for _, member := range s.listLastMembers(record.LikeCount) {
		if _, err := s.services.Posts.SetLike(ctx, member, post.ID, true); err != nil {
			return err
		}
	}
	return nil
}

// listLastMembers returns the last count members, so that most posts have no like from the first test login.
func (s *seeder) listLastMembers(count int) []access.Viewer {
	return s.members[max(len(s.members)-count, 0):]
}
