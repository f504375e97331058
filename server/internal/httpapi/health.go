package httpapi

import (
	"context"
	"fmt"

	"degul.app/server/internal/apigen"
	"degul.app/server/internal/apperror"
)

var errDatabaseUnavailable = apperror.New(apperror.KindUnavailable, "unavailable", "the database is unreachable")

func (a *API) GetHealth(context.Context, apigen.GetHealthRequestObject) (apigen.GetHealthResponseObject, error) {
	return apigen.GetHealth200JSONResponse{Status: "ok"}, nil
}

func (a *API) CheckReachability(
	context.Context, apigen.CheckReachabilityRequestObject,
) (apigen.CheckReachabilityResponseObject, error) {
	return apigen.CheckReachability204Response{}, nil
}

func (a *API) GetReadiness(
	ctx context.Context, _ apigen.GetReadinessRequestObject,
) (apigen.GetReadinessResponseObject, error) {
	if err := a.Pool.Ping(ctx); err != nil {
		return nil, fmt.Errorf("%w: %w", errDatabaseUnavailable, err)
	}
	return apigen.GetReadiness200JSONResponse{Status: "ok"}, nil
}
