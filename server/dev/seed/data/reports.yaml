# `target` is the name of a store or the start of a text. With `action`, a moderator resolves the reports.
- { age: 132h, type: post, target: Follow my channel, reason: spam, by: [yuna_spins, panda_min], action: hide }
- { age: 90h, type: review, target: I now own ten towels, reason: false_information, by: [bori_bear], action: dismiss }
- { age: 20h, type: comment, target: Get a bigger drawer, reason: harassment, by: [mochi_seo] }
- { age: 4h, type: store, target: Mini Motor Club, reason: closed_down, by: [panda_min] }
- { age: 50m, type: post, target: Selling every rare, reason: scam, by: [haneul.pulls, dino_jun] }
- { age: 35m, type: post, target: Selling every rare, reason: spam, by: [mochi_seo] }
