package apitest

import (
	"bytes"
	"image"
	"image/jpeg"
	"image/png"
	"mime/multipart"
	"net/http"
	"path/filepath"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"degul.app/server/internal/apigen"
)

func encodeJPEG(t *testing.T, width, height int) []byte {
	t.Helper()
	var encoded bytes.Buffer
	require.NoError(t, jpeg.Encode(&encoded, image.NewRGBA(image.Rect(0, 0, width, height)), nil))
	return encoded.Bytes()
}

func encodePNG(t *testing.T, source image.Image) []byte {
	t.Helper()
	var encoded bytes.Buffer
	encoder := png.Encoder{CompressionLevel: png.BestSpeed}
	require.NoError(t, encoder.Encode(&encoded, source))
	return encoded.Bytes()
}

// addEXIF inserts an EXIF segment with orientation 6 (rotate 90° clockwise) and a GPS directory.
func addEXIF(jpegFile []byte) []byte {
	payload := "Exif\x00\x00" + "MM\x00\x2a\x00\x00\x00\x08" + // TIFF header.
		"\x00\x02" + // Entry count.
		"\x01\x12\x00\x03\x00\x00\x00\x01\x00\x06\x00\x00" + // Orientation.
		"\x88\x25\x00\x04\x00\x00\x00\x01\x00\x00\x00\x26" + // Offset of the GPS directory.
		"\x00\x00\x00\x00" +
		"\x00\x01" + "\x00\x01\x00\x02\x00\x00\x00\x02N\x00\x00\x00" + "\x00\x00\x00\x00" // GPSLatitudeRef.
	segmentHeader := []byte{0xff, 0xe1, 0, byte(len(payload) + 2)}
	return slices.Concat(jpegFile[:2], segmentHeader, []byte(payload), jpegFile[2:])
}

func (c *testClient) sendFile(t *testing.T, fieldName string, content []byte) testResponse {
	t.Helper()
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	part, err := form.CreateFormFile(fieldName, "photo.jpg")
	require.NoError(t, err)
	_, err = part.Write(content)
	require.NoError(t, err)
	require.NoError(t, form.Close())
	return c.withHeader("Content-Type", form.FormDataContentType()).post(t, "/media", body.Bytes())
}

func (c *testClient) uploadFile(t *testing.T, content []byte) apigen.UploadedImage {
	t.Helper()
	return decodeBody[apigen.UploadedImage](t, c.sendFile(t, "file", content), http.StatusCreated)
}

func (c *testClient) uploadImage(t *testing.T) apigen.UploadedImage {
	t.Helper()
	return c.uploadFile(t, encodeJPEG(t, 16, 16))
}

// uploadImages returns the URLs of imageCount new uploads.
func (c *testClient) uploadImages(t *testing.T, imageCount int) []string {
	t.Helper()
	imageURLs := make([]string, imageCount)
	for index := range imageURLs {
		imageURLs[index] = c.uploadImage(t).URL
	}
	return imageURLs
}

func (c *testClient) downloadImage(t *testing.T, imageURL string) image.Image {
	t.Helper()
	response := c.get(t, imageURL)
	requireStatus(t, response, http.StatusOK)
	decoded, err := jpeg.Decode(bytes.NewReader(response.body))
	require.NoError(t, err)
	return decoded
}

func (s *testServer) listImageFiles(t *testing.T) []string {
	t.Helper()
	paths, err := filepath.Glob(strings.TrimPrefix(s.config.MediaBucketURL, "file://") + "/*/*.jpg")
	require.NoError(t, err)
	return paths
}
