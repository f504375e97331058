package stores

import (
	"degul.app/server/internal/textnorm"
	"degul.app/server/internal/validation"
)

const (
	minNameLength        = 2
	maxNameLength        = 40
	maxCategoryCount     = 3
	maxAddressLength     = 200
	maxDescriptionLength = 1000
	maxTagCount          = 10
	maxTagLength         = 20
	maxImageCount        = 8
)

// Input holds the fields that an owner writes.
type Input struct {
	Name         string
	Categories   []string
	Lat          float64
	Lng          float64
	Address      string
	Description  string
	Tags         []string
	ImageURLs    []string
	Phone        string
	Website      string
	OpeningHours []DailyHours
}

func (s *Service) normalizeInput(input Input) (Input, error) {
	validator := validation.Validator{BlockedWords: s.BlockedWords}

	input.Name = validator.CheckLine("name", input.Name, minNameLength, maxNameLength)
	input.Address = validator.CheckLine("address", input.Address, 1, maxAddressLength)
	input.Description = validator.CheckText("description", input.Description, 0, maxDescriptionLength)
	input.Phone = checkPhone(&validator, input.Phone)
	input.Website = checkWebsite(&validator, input.Website)
	input.Tags = checkTags(&validator, input.Tags)
	input.OpeningHours = checkOpeningHours(&validator, input.OpeningHours)
	input.Categories = removeDuplicates(input.Categories)
	validator.CheckCount("categories", len(input.Categories), 1, maxCategoryCount)
	validator.CheckCount("images", len(input.ImageURLs), 0, maxImageCount)

	return input, validator.Err()
}

func checkTags(validator *validation.Validator, rawTags []string) []string {
	tags := make([]string, len(rawTags))
	for index, rawTag := range rawTags {
		tags[index] = validator.CheckLine("tags", textnorm.NormalizeTag(rawTag), 1, maxTagLength)
	}

	tags = removeDuplicates(tags)
	validator.CheckCount("tags", len(tags), 0, maxTagCount)
	return tags
}

// removeDuplicates keeps the first of the values that have the same comparison key.
func removeDuplicates(values []string) []string {
	distinct := []string{}
	seenKeys := map[string]bool{}
	for _, value := range values {
		if key := textnorm.BuildKey(value); !seenKeys[key] {
			seenKeys[key] = true
			distinct = append(distinct, value)
		}
	}
	return distinct
}
