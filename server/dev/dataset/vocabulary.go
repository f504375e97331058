package dataset

import (
	"slices"
	"strings"

	"degul.app/server/internal/textnorm"
)

// Search terms with a known distribution.
const (
	// AbsentTerm is in no text.
	AbsentTerm = "뷁쀍"
	// RareTerm is in one post of 100,000.
	RareTerm = "홀로그램띠부"
	// OldTerm is in a tenth of the oldest tenth of the posts.
	OldTerm = "단종굿즈"
)

const (
	wordCount = 30_000
	// goodsNameCount is the number of words that name a character or a series.
	goodsNameCount = 3_000
)

var (
	commonWords = strings.Fields(`오늘 가챠 키링 너무 피규어 드디어 입고 뽑았어요 귀여워요 포켓몬 the new ㅋㅋㅋ 진짜 키링을 카드
		매장에서 인형 capsule got 교환 구해요 한정판 신상 keychain 품절 figure 고양이 시리즈 재입고 today 홍대 성공 중복 rare
		이치방쿠지 라스트원 산리오 치이카와 restocked 가격 추천합니다 ㅠㅠ finally 친구랑 주말에 컬렉션 cute 감사합니다 있나요`)
	goodsTypes       = strings.Fields(`키링 피규어 인형 카드 스티커 뱃지 파우치 keychain figure plush`)
	koreanSyllables  = strings.Split("이가다리스아기마나토미지라코하사시도고루카니모수오자치포타구로소부키유비정보노쿠랑몬짱냥별곰롱콩달봄", "")
	englishSyllables = strings.Fields(`ta ri mo ka lo mi ne po ra zu be do ve wa ly ch th er on el`)
)

// Vocabulary holds Korean and English words in order of frequency: real ones, then made-up ones.
type Vocabulary struct {
	words []string
	keys  []string
}

func newVocabulary(random Random) *Vocabulary {
	words := slices.Clone(commonWords)
	isUsed := map[string]bool{}
	for len(words) < wordCount {
		if word := buildWord(random); !isUsed[word] {
			isUsed[word] = true
			words = append(words, word)
		}
	}
	return &Vocabulary{words: words, keys: textnorm.BuildWordKeys(strings.Join(words, " "))}
}

func buildWord(random Random) string {
	syllables := koreanSyllables
	if random.DrawBool(0.2) {
		syllables = englishSyllables
	}

	var word strings.Builder
	for range 2 + random.IntN(3) {
		word.WriteString(syllables[random.drawZipfRank(len(syllables))])
	}
	return word.String()
}

// DrawWord returns a word, with the frequency that it has in texts.
func (v *Vocabulary) DrawWord(random Random) string {
	return v.words[random.drawZipfRank(wordCount)]
}

// DrawText returns a text of 3 to 22 words, and its comparison key.
func (v *Vocabulary) DrawText(random Random) (text, key string) {
	var words, keys []string
	for range 3 + random.IntN(20) {
		rank := random.drawZipfRank(wordCount)
		words, keys = append(words, v.words[rank]), append(keys, v.keys[rank])
	}
	return strings.Join(words, " "), strings.Join(keys, "")
}

// DrawGoodsLabel returns a name and a type of goods, separated by a space.
func (v *Vocabulary) DrawGoodsLabel(random Random) string {
	name := v.words[len(commonWords)+random.drawZipfRank(goodsNameCount)]
	return name + " " + goodsTypes[random.drawZipfRank(len(goodsTypes))]
}
