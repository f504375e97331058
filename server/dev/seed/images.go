package seed

import (
	"bytes"
	"context"
	"path"

	"degul.app/server/internal/access"
	"degul.app/server/internal/media"
)

// uploadImages uploads images/<directory>/<name>.jpg for each of names and returns the URLs.
func (s *seeder) uploadImages(
	ctx context.Context, owner access.Viewer, directory string, names ...string,
) ([]string, error) {
	urls := make([]string, len(names))
	for index, name := range names {
		content, err := files.ReadFile(path.Join("images", directory, name+".jpg"))
		if err != nil {
			return nil, err
		}
		image, err := s.services.Media.UploadImage(ctx, owner, bytes.NewReader(content))
		if err != nil {
			return nil, err
		}
		urls[index] = s.services.Media.BuildURL(image.ID, media.VariantFull)
	}
	return urls, nil
}
