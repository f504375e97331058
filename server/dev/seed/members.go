package seed

import (
	"context"
	"time"

	"degul.app/server/internal/access"
	"degul.app/server/internal/accounts"
	"degul.app/server/internal/auth"
)

const memberAge = 100 * 24 * time.Hour

type memberRecord struct {
	Nickname string
	Provider accounts.Provider
	Token    string
	Avatar   string
}

func (s *seeder) createMembers(ctx context.Context) error {
	return createFromFile(ctx, "members.yaml", s.createMember)
}

func (s *seeder) createMember(ctx context.Context, record memberRecord) error {
	s.age = memberAge
	session, err := s.services.Auth.SignIn(ctx, record.Provider, auth.Credential{Token: record.Token})
	if err != nil {
		return err
	}
	profile := accounts.ProfileInput{Nickname: record.Nickname}
	if _, err := s.services.Accounts.UpdateProfile(ctx, access.Viewer{UserID: session.User.ID}, profile); err != nil {
		return err
	}

	member, err := s.services.Auth.Authenticate(ctx, session.AccessToken)
	if err != nil {
		return err
	}
	s.members = append(s.members, member)
	s.memberByNickname[record.Nickname] = member

	avatarURLs, err := s.uploadImages(ctx, member, "avatars", record.Avatar)
	if err != nil {
		return err
	}
	profile.AvatarURL = &avatarURLs[0]
	_, err = s.services.Accounts.UpdateProfile(ctx, member, profile)
	return err
}
