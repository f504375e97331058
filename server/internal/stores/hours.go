package stores

import (
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/jackc/pgx/v5/pgtype"

	"degul.app/server/internal/validation"
)

// LocalTimeLayout is the format of opening and closing times.
const LocalTimeLayout = "15:04"

const (
	minutesPerDay  = 24 * 60
	minutesPerWeek = 7 * minutesPerDay
)

// The "open now" filter and OpenState both use the is_open function of the database.
const (
	localTimeColumnSQL  = `@now::timestamptz AT TIME ZONE time_zone AS local_time`
	isOpenSQL           = `is_open(stores.open_bounds, stores.local_time)`
	nextChangeSQL       = `find_next_open_change(stores.open_bounds, stores.local_time)`
	openStateColumnsSQL = isOpenSQL + `, ` + nextChangeSQL + `, ` + nextChangeSQL + ` AT TIME ZONE stores.time_zone`
)

// DailyHours is the opening period that starts on Weekday, where Monday is 1. The times are local,
// as HH:MM. If ClosesAt is not after OpensAt, the period ends on the next day.
type DailyHours struct {
	Weekday  int    `json:"weekday"`
	OpensAt  string `json:"opensAt"`
	ClosesAt string `json:"closesAt"`
}

// OpenState is whether a store is open at the time of the request.
type OpenState struct {
	// IsOpen is nil if the hours are unknown.
	IsOpen *bool
	// NextChangeAt is when IsOpen changes, or nil if it never does.
	NextChangeAt *time.Time
	// NextChangeLocalTime is the reading of the store's clock at NextChangeAt.
	NextChangeLocalTime *time.Time
}

// checkOpeningHours returns the hours in weekday order. The result is never nil.
func checkOpeningHours(validator *validation.Validator, openingHours []DailyHours) []DailyHours {
	sorted := append([]DailyHours{}, openingHours...)
	slices.SortFunc(sorted, func(first, second DailyHours) int { return first.Weekday - second.Weekday })

	for index := 1; index < len(sorted); index++ {
		if weekday := sorted[index].Weekday; weekday == sorted[index-1].Weekday {
			validator.Reject("openingHours", "must have at most one entry for weekday %d", weekday)
			break
		}
	}
	return sorted
}

// buildOpenMinutes returns the argument of list_open_bounds. Repeating each period in the adjacent
// weeks covers a Sunday night that ends on Monday, and a next opening in the following week.
func buildOpenMinutes(openingHours []DailyHours) (pgtype.Multirange[pgtype.Range[int]], error) {
	var openMinutes pgtype.Multirange[pgtype.Range[int]]
	for _, hours := range openingHours {
		opening, openingErr := parseMinuteOfDay(hours.OpensAt)
		closing, closingErr := parseMinuteOfDay(hours.ClosesAt)
		if err := errors.Join(openingErr, closingErr); err != nil {
			return nil, fmt.Errorf("parse hours of weekday %d: %w", hours.Weekday, err)
		}
		if closing <= opening {
			closing += minutesPerDay
		}

		for _, weekStart := range []int{-minutesPerWeek, 0, minutesPerWeek} {
			dayStart := weekStart + (hours.Weekday-1)*minutesPerDay
			openMinutes = append(openMinutes, pgtype.Range[int]{
				Lower: dayStart + opening, LowerType: pgtype.Inclusive,
				Upper: dayStart + closing, UpperType: pgtype.Exclusive,
				Valid: true,
			})
		}
	}
	return openMinutes, nil
}

func parseMinuteOfDay(localTime string) (int, error) {
	parsed, err := time.Parse(LocalTimeLayout, localTime)
	return parsed.Hour()*60 + parsed.Minute(), err
}
