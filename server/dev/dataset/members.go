package dataset

import (
	"degul.app/server/dev/fakeauth"
	"degul.app/server/internal/accounts"
	"degul.app/server/internal/textnorm"
)

func (d Dataset) generateUsers(random Random, addRow rowWriter) {
	for index := range d.Users.Count {
		token, createdAt := BuildSignInToken(index), d.Users.GetTime(index)
		identity := fakeauth.BuildIdentity(token)
		var avatarID any
		if random.DrawBool(0.5) {
			avatarID = random.buildID(createdAt)
		}
		addRow(d.Users.GetID(index), accounts.ProviderKakao, identity.Subject, token, token, avatarID,
			identity.InitialRole, createdAt)
	}
}

func (d Dataset) generateBlocks(random Random, addRow rowWriter) {
	for index := range d.Users.Count {
		firstOffset := 1 + random.IntN(d.Users.Count/2)
		for offset := range random.drawCount(0.3) {
			addRow(d.Users.GetID(index), d.Users.GetID((index+firstOffset+offset)%d.Users.Count), d.EndTime)
		}
	}
}

func (d Dataset) generateSavedStores(random Random, addRow rowWriter) {
	for index := range d.Users.Count {
		for _, storeIndex := range random.drawDistinctIndexes(d.Stores, 2) {
			addRow(d.Users.GetID(index), d.Stores.GetID(storeIndex), d.Stores.GetTime(storeIndex))
		}
	}
}

func (d Dataset) generateWatches(random Random, addRow rowWriter) {
	for index := range d.Users.Count {
		createdAt := d.Users.GetTime(index)
		for _, label := range d.drawDistinctLabels(random, 1) {
			addRow(random.buildID(createdAt), d.Users.GetID(index), label, textnorm.BuildKey(label), createdAt)
		}
	}
}
