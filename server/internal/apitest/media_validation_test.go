package apitest

import (
	"bytes"
	"image"
	"image/color"
	"net/http"
	"testing"
)

func TestUploadImage_RejectsOversizedDimensionsBeforeDecoding(t *testing.T) {
	t.Parallel()
	const startOfFrameMarker, dimensionsOffset = "\xff\xc0", 5
	member := newTestServer(t).createMember(t)
	file := encodeJPEG(t, 8, 8)
	copy(file[bytes.Index(file, []byte(startOfFrameMarker))+dimensionsOffset:], "\xff\xff\xff\xff")

	response := member.sendFile(t, "file", file)

	assertProblem(t, response, http.StatusRequestEntityTooLarge, "image_too_large")
}

func TestUploadImage_RejectsTruncatedPNG(t *testing.T) {
	t.Parallel()
	member := newTestServer(t).createMember(t)
	file := encodePNG(t, image.NewRGBA(image.Rect(0, 0, 400, 400)))

	response := member.sendFile(t, "file", file[:len(file)/2])

	assertProblem(t, response, http.StatusUnprocessableEntity, "image_corrupt")
}

func TestUploadImage_RejectsTruncatedMultipartBody(t *testing.T) {
	t.Parallel()
	member := newTestServer(t).createMember(t).withHeader("Content-Type", "multipart/form-data; boundary=a")
	body := append([]byte("--a\r\nContent-Disposition: form-data; name=file\r\n\r\n"), encodeJPEG(t, 8, 8)...)

	response := member.post(t, "/media", body)

	assertRefusalNames(t, response, "incomplete")
}

func TestUploadImage_RejectsUnsupportedFormat(t *testing.T) {
	t.Parallel()
	member := newTestServer(t).createMember(t)

	response := member.sendFile(t, "file", []byte("GIF89a\x01\x00\x01\x00"))

	assertProblem(t, response, http.StatusUnsupportedMediaType, "image_unsupported")
}

func TestUploadImage_RejectsTruncatedJPEG(t *testing.T) {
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

func TestUploadImage_RejectsImageOverEdgeLimit(t *testing.T) {
	t.Parallel()
	member := newTestServer(t).createMember(t)

	response := member.sendFile(t, "file", encodePNG(t, image.NewGray(image.Rect(0, 0, 100_000, 1))))

	assertProblem(t, response, http.StatusRequestEntityTooLarge, "image_too_large")
}

func TestUploadImage_RequiresFileField(t *testing.T) {
	t.Parallel()
	member := newTestServer(t).createMember(t)

	response := member.sendFile(t, "photo", encodeJPEG(t, 8, 8))

	assertFieldError(t, response, "file", "required")
}

func TestUploadImage_RejectsTruncatedImageHeader(t *testing.T) {
	t.Parallel()
	member := newTestServer(t).createMember(t)

	response := member.sendFile(t, "file", encodeJPEG(t, 8, 8)[:10])

	assertProblem(t, response, http.StatusUnprocessableEntity, "image_corrupt")
}

func TestUploadImage_RequiresMultipartBody(t *testing.T) {
	t.Parallel()
	member := newTestServer(t).createMember(t)

	response := member.withHeader("Content-Type", "image/jpeg").post(t, "/media", encodeJPEG(t, 8, 8))

	assertProblem(t, response, http.StatusBadRequest, "malformed_request")
}
