package media

import (
	"path"

	"github.com/google/uuid"
)

// Variant is one stored size of an image. Its value is the file name in URLs and object keys.
type Variant string

// The image variants.
const (
	VariantFull      Variant = "full.jpg"
	VariantThumbnail Variant = "thumbnail.jpg"
)

// BuildURL returns the address at which the API serves a variant of imageID.
func (s *Service) BuildURL(imageID uuid.UUID, variant Variant) string {
	// Unlike String, MarshalText does not allocate. It never fails.
	idText, _ := imageID.MarshalText()
	return s.PublicURL + "/media/" + string(idText) + "/" + string(variant)
}

// BuildURLs applies BuildURL to each of imageIDs.
func (s *Service) BuildURLs(imageIDs []uuid.UUID, variant Variant) []string {
	urls := make([]string, len(imageIDs))
	for index, imageID := range imageIDs {
		urls[index] = s.BuildURL(imageID, variant)
	}
	return urls
}

// BuildThumbnailURL returns the thumbnail address of an optional image, or nil if imageID is uuid.Nil.
func (s *Service) BuildThumbnailURL(imageID uuid.UUID) *string {
	if imageID == uuid.Nil {
		return nil
	}
	return new(s.BuildURL(imageID, VariantThumbnail))
}

func buildObjectKey(imageID uuid.UUID, variant Variant) string {
	return imageID.String() + "/" + string(variant)
}

// parseImageID ignores the origin of imageURL, so a draft stays valid when PUBLIC_URL changes.
func parseImageID(imageURL string) (uuid.UUID, error) {
	return uuid.Parse(path.Base(path.Dir(imageURL)))
}
