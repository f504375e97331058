package apitest

import "math/rand/v2"

// searchAlphabet is small, so that random terms often match, and includes the characters that are
// special in LIKE and tsquery.
var searchAlphabet = []rune(`키링곰ㅋaAb%_'\ `)

func generateText(random *rand.Rand, length int) string {
	characters := make([]rune, length)
	for index := range characters {
		characters[index] = pickRandom(random, searchAlphabet)
	}
	return string(characters)
}

func pickRandom[Item any](random *rand.Rand, items []Item) Item {
	return items[random.IntN(len(items))]
}
