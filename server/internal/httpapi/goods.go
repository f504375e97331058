package httpapi

import (
	"context"
	"time"

	"degul.app/server/internal/apigen"
	"degul.app/server/internal/goods"
	"degul.app/server/internal/stores"
)

func (a *API) AddGoodsTag(
	ctx context.Context, request apigen.AddGoodsTagRequestObject,
) (apigen.AddGoodsTagResponseObject, error) {
	tag, err := a.Goods.AddTag(ctx, getViewer(ctx), request.ID, request.Body.Label)
	if err != nil {
		return nil, err
	}
	return apigen.AddGoodsTag200JSONResponse(presentGoodsTag(tag)), nil
}

func (a *API) RemoveGoodsTag(
	ctx context.Context, request apigen.RemoveGoodsTagRequestObject,
) (apigen.RemoveGoodsTagResponseObject, error) {
	return apigen.RemoveGoodsTag204Response{}, a.Goods.RemoveAddition(ctx, getViewer(ctx), request.ID)
}

func (a *API) ReportAvailability(
	ctx context.Context, request apigen.ReportAvailabilityRequestObject,
) (apigen.ReportAvailabilityResponseObject, error) {
	tag, err := a.Goods.ReportAvailability(ctx, getViewer(ctx), request.ID, goods.Availability(request.Body.Availability))
	if err != nil {
		return nil, err
	}
	return apigen.ReportAvailability200JSONResponse(presentGoodsTag(tag)), nil
}

func (a *API) SuggestGoods(
	ctx context.Context, request apigen.SuggestGoodsRequestObject,
) (apigen.SuggestGoodsResponseObject, error) {
	labels, err := a.Goods.SuggestLabels(ctx, getOrZero(request.Params.Q))
	if err != nil {
		return nil, err
	}
	return apigen.SuggestGoods200JSONResponse{Items: mapSlice(labels, presentGoodsLabel)}, nil
}

func (a *API) ListTrendingGoods(
	ctx context.Context, _ apigen.ListTrendingGoodsRequestObject,
) (apigen.ListTrendingGoodsResponseObject, error) {
	labels, err := a.Goods.ListTrendingLabels(ctx)
	if err != nil {
		return nil, err
	}
	return apigen.ListTrendingGoods200JSONResponse{Items: mapSlice(labels, presentGoodsLabel)}, nil
}

func presentGoodsTag(tag goods.Tag) apigen.GoodsTag {
	return apigen.GoodsTag{
		ID:           tag.ID,
		StoreID:      tag.StoreID,
		Label:        tag.Label,
		Count:        tag.AdditionCount,
		AddedByMe:    tag.IsAddedByViewer,
		WatchID:      omitZero(tag.WatchID),
		LastReport:   presentStockReport(tag.Availability, tag.ReportedAt),
		Status:       apigen.ContentStatus(tag.Status),
		HiddenReason: (*apigen.ReportReason)(tag.HiddenReason),
	}
}

func presentGoodsMatch(match *stores.GoodsMatch) *apigen.GoodsMatch {
	if match == nil {
		return nil
	}
	return &apigen.GoodsMatch{
		Label:      match.Label,
		LastReport: presentStockReport(goods.Availability(match.Availability), match.ReportedAt),
	}
}

func presentStockReport(availability goods.Availability, reportedAt time.Time) apigen.StockReport {
	return apigen.StockReport{Availability: apigen.Availability(availability), ReportedAt: reportedAt.UnixMilli()}
}

func presentGoodsLabel(label goods.Label) apigen.Goods {
	return apigen.Goods{Label: label.Text, StoreCount: label.StoreCount}
}
