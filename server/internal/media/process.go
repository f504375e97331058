package media

import (
	"bytes"
	"context"
	"fmt"
	"image"
	"image/draw"
	"image/jpeg"
	"io"
	"net/http"
	"os"

	"github.com/kovidgoyal/imaging"
	"golang.org/x/sync/semaphore"

	"degul.app/server/internal/apperror"
)

// MaxImageBytes is the size limit of an uploaded file.
const MaxImageBytes = 5 << 20

const (
	maxPixelCount = 4096 * 4096
	// maxSourceEdge bounds the filter weights of a resize, which grow with the edge and not the area.
	maxSourceEdge = 16384

	fullMaxEdge      = 1600
	fullQuality      = 85
	thumbnailMaxEdge = 720
	thumbnailQuality = 65
)

// decodeSemaphore bounds the number of decoded pixels in memory across concurrent uploads.
var decodeSemaphore = semaphore.NewWeighted(maxPixelCount)

type processedImage struct {
	width    int
	height   int
	variants map[Variant][]byte
}

// processUpload converts source to upright JPEG variants. Re-encoding drops all metadata.
func processUpload(ctx context.Context, source io.Reader) (processedImage, error) {
	// Uploads wait for the semaphore on disk instead of in memory.
	file, err := os.CreateTemp("", "degul-upload-")
	if err != nil {
		return processedImage{}, fmt.Errorf("create temporary upload file: %w", err)
	}
	defer os.Remove(file.Name())
	defer file.Close()

	byteCount, err := io.Copy(file, io.LimitReader(source, MaxImageBytes+1))
	if err != nil {
		return processedImage{}, fmt.Errorf("read upload: %w", err)
	}
	pixelCount, err := inspectImage(io.NewSectionReader(file, 0, byteCount))
	if err != nil {
		return processedImage{}, err
	}

	if err := decodeSemaphore.Acquire(ctx, pixelCount); err != nil {
		return processedImage{}, fmt.Errorf("wait to decode %d pixels: %w", pixelCount, err)
	}
	defer decodeSemaphore.Release(pixelCount)
	return encodeVariants(io.NewSectionReader(file, 0, byteCount))
}

// inspectImage checks the size, format and dimensions without decoding, and returns the pixel count.
func inspectImage(content *io.SectionReader) (int64, error) {
	if content.Size() > MaxImageBytes {
		return 0, apperror.New(apperror.KindTooLarge, "image_too_large", "file must have at most %d bytes", MaxImageBytes)
	}

	signature, err := io.ReadAll(io.NewSectionReader(content, 0, 512))
	if err != nil {
		return 0, fmt.Errorf("read file signature: %w", err)
	}
	if contentType := http.DetectContentType(signature); contentType != "image/jpeg" && contentType != "image/png" {
		return 0, apperror.New(apperror.KindUnsupportedMedia, "image_unsupported",
			"file must be image/jpeg or image/png, received %s", contentType)
	}

	header, _, err := image.DecodeConfig(content)
	if err != nil {
		return 0, newCorruptImageError(err)
	}
	if max(header.Width, header.Height) > maxSourceEdge {
		return 0, apperror.New(apperror.KindTooLarge, "image_too_large",
			"image edges must have at most %d pixels, received %d × %d", maxSourceEdge, header.Width, header.Height)
	}
	pixelCount := int64(header.Width) * int64(header.Height)
	if pixelCount == 0 || pixelCount > maxPixelCount {
		return 0, apperror.New(apperror.KindTooLarge, "image_too_large",
			"image must have between 1 and %d pixels, received %d × %d", maxPixelCount, header.Width, header.Height)
	}
	return pixelCount, nil
}

func encodeVariants(content io.Reader) (processedImage, error) {
	upright, err := imaging.Decode(content, imaging.AutoOrientation(true), imaging.Backends(imaging.GO_IMAGE))
	if err != nil {
		return processedImage{}, newCorruptImageError(err)
	}
	full := imaging.Fit(upright, fullMaxEdge, fullMaxEdge, imaging.CatmullRom)
	thumbnail := imaging.Fit(full, thumbnailMaxEdge, thumbnailMaxEdge, imaging.CatmullRom)

	fullJPEG, err := encodeJPEG(full, fullQuality)
	if err != nil {
		return processedImage{}, err
	}
	thumbnailJPEG, err := encodeJPEG(thumbnail, thumbnailQuality)
	if err != nil {
		return processedImage{}, err
	}
	return processedImage{
		width:    full.Bounds().Dx(),
		height:   full.Bounds().Dy(),
		variants: map[Variant][]byte{VariantFull: fullJPEG, VariantThumbnail: thumbnailJPEG},
	}, nil
}

// encodeJPEG draws source over white, because JPEG would render transparent pixels black.
func encodeJPEG(source image.Image, quality int) ([]byte, error) {
	bounds := source.Bounds()
	opaque := image.NewRGBA(bounds)
	draw.Draw(opaque, bounds, image.White, image.Point{}, draw.Src)
	draw.Draw(opaque, bounds, source, bounds.Min, draw.Over)

	var encoded bytes.Buffer
	if err := jpeg.Encode(&encoded, opaque, &jpeg.Options{Quality: quality}); err != nil {
		return nil, fmt.Errorf("encode JPEG: %w", err)
	}
	return encoded.Bytes(), nil
}

func newCorruptImageError(cause error) error {
	return apperror.New(apperror.KindInvalid, "image_corrupt", "file is truncated or corrupt: %v", cause)
}
