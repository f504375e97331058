package httpapi

import (
	"context"
	"errors"
	"fmt"
	"io"
	"mime/multipart"

	"degul.app/server/internal/apigen"
	"degul.app/server/internal/apperror"
	"degul.app/server/internal/media"
)

// imageCacheControl is private because a shared cache would keep serving a hidden image.
const imageCacheControl = "private, max-age=86400"

func (a *API) UploadImage(
	ctx context.Context, request apigen.UploadImageRequestObject,
) (apigen.UploadImageResponseObject, error) {
	part, err := findFilePart(request.Body)
	if err != nil {
		return nil, err
	}
	image, err := a.Media.UploadImage(ctx, getViewer(ctx), part)
	if errors.Is(err, io.ErrUnexpectedEOF) {
		return nil, errUnreadableBody
	}
	if err != nil {
		return nil, err
	}
	return apigen.UploadImage201JSONResponse{
		URL:          a.Media.BuildURL(image.ID, media.VariantFull),
		ThumbnailURL: a.Media.BuildURL(image.ID, media.VariantThumbnail),
		Width:        image.Width,
		Height:       image.Height,
	}, nil
}

func (a *API) GetImage(
	ctx context.Context, request apigen.GetImageRequestObject,
) (apigen.GetImageResponseObject, error) {
	reader, err := a.Media.OpenImage(ctx, getViewer(ctx), request.ID, media.Variant(request.Variant))
	if err != nil {
		return nil, err
	}
	return apigen.GetImage200ImageJpegResponse{
		Body:          reader,
		ContentLength: reader.Size(),
		Headers:       apigen.GetImage200ResponseHeaders{CacheControl: imageCacheControl},
	}, nil
}

func findFilePart(form *multipart.Reader) (*multipart.Part, error) {
	for {
		part, err := form.NextPart()
		if errors.Is(err, io.EOF) {
			return nil, apperror.NewInvalidField("file", apperror.FieldRequired, "multipart field file is required")
		}
		if err != nil {
			return nil, fmt.Errorf("%w: %w", errUnreadableBody, err)
		}
		if part.FormName() == "file" {
			return part, nil
		}
	}
}
