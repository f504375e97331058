package apitest

import (
	"bytes"
	"image"
	"image/draw"
	"image/jpeg"
	"path/filepath"
	"testing"

	"github.com/kovidgoyal/imaging"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// encodeDetailedPhoto returns a 1,600 × 1,200 JPEG that is tiled with four of the sample images.
func encodeDetailedPhoto(t *testing.T) []byte {
	t.Helper()
	paths, err := filepath.Glob("../../dev/seed/images/stores/*.jpg")
	require.NoError(t, err)

	photo := image.NewRGBA(image.Rect(0, 0, 1600, 1200))
	for index, offset := range []image.Point{{0, 0}, {800, 0}, {0, 600}, {800, 600}} {
		tile, err := imaging.Open(paths[index])
		require.NoError(t, err)
		draw.Draw(photo, tile.Bounds().Add(offset), tile, image.Point{}, draw.Src)
	}

	var encoded bytes.Buffer
	require.NoError(t, jpeg.Encode(&encoded, photo, &jpeg.Options{Quality: 85}))
	return encoded.Bytes()
}

func TestUploadImage_ThumbnailHasAtMostQuarterOfBytes(t *testing.T) {
	t.Parallel()
	member := newTestServer(t).createMember(t)
	photo := encodeDetailedPhoto(t)

	upload := member.uploadFile(t, photo)

	assert.LessOrEqual(t, len(member.get(t, upload.ThumbnailURL).body), len(photo)/4)
}

func TestUploadImage_CreatesThumbnail(t *testing.T) {
	t.Parallel()
	member := newTestServer(t).createMember(t)

	upload := member.uploadFile(t, encodeJPEG(t, 1440, 100))

	assert.Equal(t, image.Pt(720, 50), member.downloadImage(t, upload.ThumbnailURL).Bounds().Size())
}
