package seed

import (
	"context"
	"time"

	"github.com/google/uuid"

	"degul.app/server/internal/comments"
)

type discussionRecord struct {
	Post     string
	Comments []commentRecord
}

type commentRecord struct {
	Age       time.Duration
	Author    string
	Text      string
	IsDeleted bool `yaml:"deleted"`
	Replies   []commentRecord
}

func (s *seeder) createComments(ctx context.Context) error {
	return createFromFile(ctx, "comments.yaml", func(ctx context.Context, discussion discussionRecord) error {
		postID, err := s.findContentID(discussion.Post)
		if err != nil {
			return err
		}
		return applyToEach(ctx, discussion.Comments, func(ctx context.Context, record commentRecord) error {
			return s.createComment(ctx, postID, nil, record)
		})
	})
}

func (s *seeder) createComment(ctx context.Context, postID uuid.UUID, parentID *uuid.UUID, record commentRecord) error {
	s.age = record.Age
	author := s.memberByNickname[record.Author]
	input := comments.Input{PostID: postID, ParentID: parentID, Text: record.Text}
	comment, err := s.services.Comments.CreateComment(ctx, author, input, nil)
	if err != nil {
		return err
	}
	s.contentIDByText[comment.Text] = comment.ID

	for _, reply := range record.Replies {
		if err := s.createComment(ctx, postID, &comment.ID, reply); err != nil {
			return err
		}
	}
	if record.IsDeleted {
		return s.services.Comments.DeleteComment(ctx, author, comment.ID)
	}
	return nil
}
