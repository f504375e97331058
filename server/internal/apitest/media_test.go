package apitest

import (
	"image"
	"image/color"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestUploadImage_ScalesToLongEdgeLimit(t *testing.T) {
	t.Parallel()
	member := newTestServer(t).createMember(t)

	upload := member.uploadFile(t, encodeJPEG(t, 2000, 100))

	assert.Equal(t, image.Pt(1600, 80), member.downloadImage(t, upload.URL).Bounds().Size())
}

func TestUploadImage_CreatesThumbnail(t *testing.T) {
	t.Parallel()
	member := newTestServer(t).createMember(t)

	upload := member.uploadFile(t, encodeJPEG(t, 1440, 100))

	assert.Equal(t, image.Pt(720, 50), member.downloadImage(t, upload.ThumbnailURL).Bounds().Size())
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

func TestUploadImage_RejectsOtherFormat(t *testing.T) {
	t.Parallel()
	member := newTestServer(t).createMember(t)

	response := member.sendFile(t, "file", []byte("GIF89a\x01\x00\x01\x00"))

	assertProblem(t, response, http.StatusUnsupportedMediaType, "image_unsupported")
}

func TestUploadImage_RejectsTruncatedFile(t *testing.T) {
	t.Parallel()
	member := newTestServer(t).createMember(t)
	file := encodeJPEG(t, 400, 400)

	response := member.sendFile(t, "file", file[:len(file)/2])

	assertProblem(t, response, http.StatusUnprocessableEntity, "image_corrupt")
}

func TestUploadImage_RejectsFileOverSizeLimit(t *testing.T) {
	t.Parallel()
	member := newTestServer(t).createMember(t)

	response := member.sendFile(t, "file", append(encodeJPEG(t, 8, 8), make([]byte, 5<<20)...))

	assertProblem(t, response, http.StatusRequestEntityTooLarge, "image_too_large")
}

func TestUploadImage_RejectsImageOverPixelLimit(t *testing.T) {
	t.Parallel()
	member := newTestServer(t).createMember(t)
	oversized := image.NewPaletted(image.Rect(0, 0, 4097, 4096), color.Palette{color.White})

	response := member.sendFile(t, "file", encodePNG(t, oversized))

	assertProblem(t, response, http.StatusRequestEntityTooLarge, "image_too_large")
}

func TestUploadImage_RequiresFileField(t *testing.T) {
	t.Parallel()
	member := newTestServer(t).createMember(t)

	response := member.sendFile(t, "photo", encodeJPEG(t, 8, 8))

	assertFieldError(t, response, "file", "required")
}

func TestUploadImage_RejectsImageOverEdgeLimit(t *testing.T) {
	t.Parallel()
	member := newTestServer(t).createMember(t)

	response := member.sendFile(t, "file", encodePNG(t, image.NewGray(image.Rect(0, 0, 100_000, 1))))

	assertProblem(t, response, http.StatusRequestEntityTooLarge, "image_too_large")
}
