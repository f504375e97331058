package apitest

import (
	"image"
	"image/color"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestUploadImage_ScalesToLongEdgeLimit(t *testing.T) {
	t.Parallel()
	member := newTestServer(t).createMember(t)

	upload := member.uploadFile(t, encodeJPEG(t, 2000, 100))

	assert.Equal(t, image.Pt(1600, 80), member.downloadImage(t, upload.URL).Bounds().Size())
}

func TestUploadImage_AppliesEXIFOrientation(t *testing.T) {
	t.Parallel()
	member := newTestServer(t).createMember(t)

	upload := member.uploadFile(t, addEXIF(encodeJPEG(t, 40, 20)))

	assert.Equal(t, image.Pt(20, 40), image.Pt(upload.Width, upload.Height))
}

func TestUploadImage_StripsMetadata(t *testing.T) {
	t.Parallel()
	member := newTestServer(t).createMember(t)

	upload := member.uploadFile(t, addEXIF(encodeJPEG(t, 40, 20)))

	assert.NotContains(t, string(member.get(t, upload.URL).body), "Exif")
	assert.NotContains(t, string(member.get(t, upload.ThumbnailURL).body), "Exif")
}

func TestUploadImage_RendersTransparencyAsWhite(t *testing.T) {
	t.Parallel()
	member := newTestServer(t).createMember(t)

	upload := member.uploadFile(t, encodePNG(t, image.NewNRGBA(image.Rect(0, 0, 8, 8))))

	actual := color.GrayModel.Convert(member.downloadImage(t, upload.URL).At(0, 0))
	assert.Equal(t, color.Gray{Y: 255}, actual)
}

func TestUploadImage_DoesNotUpscale(t *testing.T) {
	t.Parallel()
	member := newTestServer(t).createMember(t)

	upload := member.uploadFile(t, encodeJPEG(t, 40, 20))

	assert.Equal(t, image.Pt(40, 20), member.downloadImage(t, upload.URL).Bounds().Size())
}
