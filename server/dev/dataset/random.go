package dataset

import (
	"math"
	"math/rand/v2"
	"slices"
)

// scatterPrime spreads the popular rows over a table, so that they do not share pages.
const scatterPrime = 7919

// Random draws from the skewed distributions that the rows and the requests for them share.
type Random struct {
	*rand.Rand
}

func newRandom(seed, stream uint64) Random {
	return Random{rand.New(rand.NewPCG(seed, stream))}
}

// DrawBool returns true with probability.
func (r Random) DrawBool(probability float64) bool {
	return r.Float64() < probability
}

// DrawString returns one of options, each as likely.
func (r Random) DrawString(options ...string) string {
	return options[r.IntN(len(options))]
}

// DrawPopularIndex returns the index of an active row. A fifth of the draws go to 1% of the rows.
func (r Random) DrawPopularIndex(rows Sequence) int {
	return findActiveIndex((r.drawRank(rows.Count) + 1) * scatterPrime % rows.Count)
}

// DrawRecentIndex is DrawPopularIndex with the newest rows as the popular ones.
func (r Random) DrawRecentIndex(rows Sequence) int {
	return findActiveIndex(rows.Count - 1 - r.drawRank(rows.Count))
}

func (r Random) drawRank(count int) int {
	return int(float64(count) * math.Pow(r.Float64(), 3))
}

// drawZipfRank returns a rank below count, with a probability that is proportional to 1 / (rank + offset).
func (r Random) drawZipfRank(count int) int {
	const offset = 3
	return min(int(offset*math.Pow(float64(count+offset)/offset, r.Float64()))-offset, count-1)
}

// drawCount returns a count from a Pareto distribution: mostly below mean, and sometimes a hundred times that.
func (r Random) drawCount(mean float64) int {
	return int(mean*min(1/math.Sqrt(1-r.Float64())-1, 500) + r.Float64())
}

// drawDistinctIndexes returns the distinct results of drawCount(mean) calls of DrawPopularIndex.
func (r Random) drawDistinctIndexes(rows Sequence, mean float64) []int {
	indexes := make([]int, r.drawCount(mean))
	for position := range indexes {
		indexes[position] = r.DrawPopularIndex(rows)
	}
	slices.Sort(indexes)
	return slices.Compact(indexes)
}

func findActiveIndex(index int) int {
	if getStatus(index) != "active" {
		return index - 1
	}
	return index
}
