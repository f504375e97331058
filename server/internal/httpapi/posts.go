package httpapi

import (
	"context"

	"degul.app/server/internal/apigen"
	"degul.app/server/internal/media"
	"degul.app/server/internal/posts"
)

func (a *API) ListPosts(
	ctx context.Context, request apigen.ListPostsRequestObject,
) (apigen.ListPostsResponseObject, error) {
	params := request.Params
	pageRequest, err := parsePageRequest(params.Cursor, params.Limit)
	if err != nil {
		return nil, err
	}

	filter := posts.Filter{StoreID: params.StoreID, AuthorID: params.AuthorID, Kind: (*posts.Kind)(params.Kind)}
	page, err := a.Posts.ListPosts(ctx, getViewer(ctx), filter, pageRequest)
	if err != nil {
		return nil, err
	}
	return longJSONResponse{apigen.PostPage{Items: mapSlice(page.Items, a.presentPost), NextCursor: page.NextCursor}}, nil
}

func (a *API) GetPost(ctx context.Context, request apigen.GetPostRequestObject) (apigen.GetPostResponseObject, error) {
	post, err := a.Posts.GetPost(ctx, getViewer(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return apigen.GetPost200JSONResponse(a.presentPost(post)), nil
}

func (a *API) CreatePost(
	ctx context.Context, request apigen.CreatePostRequestObject,
) (apigen.CreatePostResponseObject, error) {
	post, err := a.Posts.CreatePost(ctx, getViewer(ctx), convertPostInput(request.Body), request.Params.IdempotencyKey)
	if err != nil {
		return nil, err
	}
	return apigen.CreatePost201JSONResponse(a.presentPost(post)), nil
}

func (a *API) UpdatePost(
	ctx context.Context, request apigen.UpdatePostRequestObject,
) (apigen.UpdatePostResponseObject, error) {
	post, err := a.Posts.UpdatePost(ctx, getViewer(ctx), request.ID, convertPostInput(request.Body))
	if err != nil {
		return nil, err
	}
	return apigen.UpdatePost200JSONResponse(a.presentPost(post)), nil
}

func (a *API) DeletePost(
	ctx context.Context, request apigen.DeletePostRequestObject,
) (apigen.DeletePostResponseObject, error) {
	return apigen.DeletePost204Response{}, a.Posts.DeletePost(ctx, getViewer(ctx), request.ID)
}

func (a *API) RecordView(
	ctx context.Context, request apigen.RecordViewRequestObject,
) (apigen.RecordViewResponseObject, error) {
	viewCount, err := a.Posts.RecordView(ctx, getViewer(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return apigen.RecordView200JSONResponse{ViewCount: viewCount}, nil
}

func (a *API) SetLike(ctx context.Context, request apigen.SetLikeRequestObject) (apigen.SetLikeResponseObject, error) {
	likeCount, err := a.Posts.SetLike(ctx, getViewer(ctx), request.ID, request.Body.Liked)
	if err != nil {
		return nil, err
	}
	return apigen.SetLike200JSONResponse{Liked: request.Body.Liked, LikeCount: likeCount}, nil
}

func convertPostInput(body *apigen.PostInput) posts.Input {
	return posts.Input{
		Text:      body.Text,
		Kind:      posts.Kind(getOrZero(body.Kind)),
		StoreID:   body.StoreID,
		ImageURLs: body.Images,
	}
}

func (a *API) presentPost(post posts.Post) apigen.Post {
	return apigen.Post{
		ID:                  post.ID,
		AuthorID:            post.Author.ID,
		Author:              a.presentAuthor(post.Author),
		StoreID:             omitZero(post.StoreID),
		Store:               a.presentStoreReference(post.Store),
		IsStoreOwnerBlocked: omitZero(post.Store.IsOwnerBlocked),
		Kind:                apigen.PostKind(post.Kind),
		Text:                post.Text,
		Images:              a.Media.BuildURLs(post.ImageIDs, media.VariantFull),
		Thumbnails:          a.Media.BuildURLs(post.ImageIDs, media.VariantThumbnail),
		LikeCount:           post.LikeCount,
		CommentCount:        post.CommentCount,
		ViewCount:           post.ViewCount,
		Liked:               post.Liked,
		Status:              apigen.ContentStatus(post.Status),
		HiddenReason:        (*apigen.ReportReason)(post.HiddenReason),
		CreatedAt:           post.CreatedAt.UnixMilli(),
		EditedAt:            presentOptionalTime(post.EditedAt),
	}
}
