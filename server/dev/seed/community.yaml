# The sample community. Members, stores and contact details are fictional.
# An `age` is the time before the moment of seeding. Images are files under images/.

members:
  - { nickname: yuna_spins, provider: regionalA, token: collector, avatar: rabbit }
  - { nickname: captain_dal, provider: regionalA, token: owner, avatar: fox }
  - { nickname: degul_mod, provider: regionalA, token: moderator, avatar: tiger }
  - { nickname: bori_bear, provider: platform, token: bori, avatar: bear }
  - { nickname: haneul.pulls, provider: regionalB, token: haneul, avatar: cat }
  - { nickname: dino_jun, provider: regionalA, token: jun, avatar: frog }
  - { nickname: mochi_seo, provider: platform, token: seo, avatar: hamster }
  - { nickname: panda_min, provider: regionalB, token: min, avatar: panda }
  - { nickname: 뽑기요정, provider: regionalA, token: fairy, avatar: dog }
  - { nickname: grumpy_coin, provider: platform, token: coin, avatar: koala }

stores:
  - name: Orbit Capsules
    owner: captain_dal
    age: 2160h
    categories: [capsule_toys, figures]
    position: [37.5535, 126.9215]
    address: 18 Jandari-ro 6-gil, Mapo-gu, Seoul
    description: 180 machines, refilled every Friday at noon.
    tags: [Hongdae, swap box, card payment]
    phone: 02-123-4567
    website: orbit.example.com
    images: [stores/orbit-capsules, posts/machine-cat-series, posts/capsule-space-series, posts/shelf-classic-toys]
  - name: Acorn Attic
    owner: panda_min
    age: 2000h
    categories: [character_goods, figures]
    position: [37.5565, 126.9268]
    address: 31 Wausan-ro 29-gil, Mapo-gu, Seoul
    description: A second-floor room of forest friends, keychains and small plush. Mind the low beam.
    tags: [Hongdae, keychain, plush]
    phone: 02-123-4568
    images: [stores/acorn-attic, posts/shelf-forest-collection]
  - name: Capsule Corner
    owner: mochi_seo
    age: 1800h
    categories: [capsule_toys]
    position: [37.5618, 126.9236]
    address: 242 Donggyo-ro, Mapo-gu, Seoul
    description: Unstaffed and open all night, right by the Yeonnam park path. Coin changer inside.
    tags: [Hongdae, Yeonnam, 24 hours]
    images: [stores/capsule-corner, posts/machine-dinosaur-sushi]
  - name: Moonlit Cards
    owner: haneul.pulls
    age: 1700h
    categories: [trading_cards]
    position: [37.5500, 126.9146]
    address: 56 Yanghwa-ro, Mapo-gu, Seoul
    description: Singles, sleeves and six play tables. Trade night is every Thursday.
    tags: [Hapjeong, card sleeves, trade night]
    website: moonlit.example.com
    images: [stores/moonlit-cards, posts/cards-animal-binder]
  - name: Prize Parade
    owner: bori_bear
    age: 1500h
    categories: [lottery_prize_goods, figures]
    position: [37.5484, 126.9228]
    address: 77 Dongmak-ro, Mapo-gu, Seoul
    description: New lotteries on release day. The remaining tickets are on the board by the door.
    tags: [Hongdae, Sangsu, 쿠지]
    images: [stores/prize-parade, posts/lottery-prize-lineup]
  - name: Whale Pod Toys
    owner: captain_dal
    age: 1300h
    categories: [figures, capsule_toys]
    position: [37.5556, 126.9062]
    address: 27 Poeun-ro, Mapo-gu, Seoul
    description: Everything that swims, two minutes from Mangwon Market.
    tags: [Mangwon, sea animals]
    phone: 02-123-4569
    images: [stores/whale-pod-toys, posts/shelf-sea-collection]
  - name: Tiny Shelf
    owner: mochi_seo
    age: 1100h
    categories: [figures, other]
    position: [37.5472, 127.0475]
    address: 12 Seoulsup 4-gil, Seongdong-gu, Seoul
    description: Miniatures, display cases and risers for small collections.
    tags: [Seongsu, miniatures, display cases]
    images: [stores/tiny-shelf, posts/shelf-miniature-desserts]
  - name: Peach Pocket
    owner: 뽑기요정
    age: 950h
    categories: [character_goods, capsule_toys]
    position: [37.5421, 127.0553]
    address: 서울특별시 성동구 연무장길 45
    description: 키링과 스티커가 가득한 성수동 소품샵이에요. 매주 수요일에 신상품이 들어옵니다.
    tags: [성수, Seongsu, 키링]
    images: [stores/peach-pocket, posts/keychains-strawberry-avocado]
  - name: Lucky Twist
    owner: dino_jun
    age: 800h
    categories: [capsule_toys]
    position: [37.4996, 127.0277]
    address: 9 Gangnam-daero 96-gil, Gangnam-gu, Seoul
    description: Jumbo capsules, one minute from Gangnam Station exit 11.
    tags: [Gangnam, jumbo capsules]
    images: [stores/lucky-twist]
  - name: Mini Motor Club
    owner: grumpy_coin
    age: 700h
    categories: [figures]
    position: [37.4848, 127.0178]
    address: 304 Hyoryeong-ro, Seocho-gu, Seoul
    description: Die-cast cars and model trains on the ninth floor.
    tags: [Gangnam, die-cast, trains]
    images: [stores/mini-motor-club, posts/shelf-mini-vehicles]
  - name: Sunny Spin
    owner: bori_bear
    age: 560h
    categories: [capsule_toys, character_goods]
    position: [37.5648, 126.9858]
    address: 41 Myeongdong-gil, Jung-gu, Seoul
    description: A bright wall of machines in the middle of Myeongdong.
    tags: [Myeongdong, card payment]
    images: [stores/sunny-spin]
  - name: Dino Drawer
    owner: dino_jun
    age: 400h
    categories: [figures, trading_cards]
    position: [37.5712, 126.9745]
    address: 19 Saemunan-ro 5-gil, Jongno-gu, Seoul
    description: Dinosaur figures and cards, sorted by period.
    tags: [Gwanghwamun, dinosaurs]
    images: [stores/dino-drawer, posts/figure-t-rex]
  - name: Penguin Pulls
    owner: 뽑기요정
    age: 240h
    categories: [capsule_toys, lottery_prize_goods]
    position: [35.1560, 129.0603]
    address: 부산광역시 부산진구 중앙대로692번길 22
    description: 서면역 2번 출구에서 3분. 대형 캡슐과 쿠지를 한곳에서 만나 보세요.
    tags: [서면, Seomyeon, Busan]
    phone: 051-123-4567
    images: [stores/penguin-pulls, posts/lottery-ocean-prizes]
  - name: Last Ticket
    owner: grumpy_coin
    age: 96h
    categories: [lottery_prize_goods]
    position: [35.1618, 129.1603]
    address: 24 Gunam-ro, Haeundae-gu, Busan
    description: Late-night lotteries on the way to the beach.
    tags: [Haeundae, Busan]
    images: [stores/last-ticket]
  - name: Foil and Fox
    owner: haneul.pulls
    age: 52h
    categories: [trading_cards, character_goods]
    position: [37.5577, 126.9368]
    address: 14 Yonsei-ro 7-gil, Seodaemun-gu, Seoul
    description: Booster boxes, foils and a grading drop-off.
    tags: [Sinchon, card sleeves, 포토카드]
    images: [stores/foil-and-fox]
  - name: Minty Marble
    owner: panda_min
    age: 30h
    categories: [capsule_toys]
    position: [37.5452, 127.0571]
    address: 113 Achasan-ro, Seongdong-gu, Seoul
    description: Just opened by Seongsu Station with 90 machines.
    tags: [Seongsu, new]
    images: [stores/minty-marble]

posts:
  - { age: 12m, author: bori_bear, store: Orbit Capsules, likes: 8, images: [capsule-teddy-bear], text: 'Got the rare one! Third spin, very last coin.' }
  - { age: 1h, author: haneul.pulls, store: Acorn Attic, likes: 5, images: [keychains-rabbit-panda-cat, cards-unicorn, figure-t-rex], text: 'Went in for one keychain. Left with all this.' }
  - { age: 2h, author: 뽑기요정, store: Peach Pocket, likes: 6, images: [keychains-strawberry-avocado], text: '오늘 키링을 뽑았어요! 딸기랑 아보카도, 둘 다 너무 귀여워요 🍓🥑' }
  - { age: 3h, author: mochi_seo, store: Orbit Capsules, likes: 9, images: [capsule-ghost], text: 'The little ghost really glows in the dark.' }
  - { age: 4h, author: captain_dal, store: Orbit Capsules, kind: store, likes: 7, images: [capsule-space-series, machine-cat-series], text: 'Restocked: the space series is back, and the cat machine is full again.' }
  - { age: 5h, author: panda_min, store: Minty Marble, likes: 4, images: [shelf-forest-collection], text: 'Forest shelf is complete! I have two spare owls to swap near Seongsu Station.' }
  - { age: 6h, author: dino_jun, likes: 2, text: 'Has anyone seen the sauropod lottery in Seoul this week? Sold out everywhere I tried.' }
  - { age: 7h, author: yuna_spins, store: Whale Pod Toys, likes: 8, images: [haul-sea-complete-set, capsule-octopus, shelf-sea-collection, keychains-sea-animals], text: 'Finally finished the whole sea set! Swapped my spare with a kind stranger in the queue.' }
  - { age: 9h, author: grumpy_coin, store: Moonlit Cards, likes: 9, images: [cards-dragon-ultra-rare], text: 'Forty packs. One dragon. Worth it.' }
  - { age: 11h, author: dino_jun, store: Capsule Corner, likes: 3, images: [machine-dinosaur-sushi], text: 'Dinosaurs on the left, sushi on the right. My wallet never stood a chance.' }
  - { age: 13h, author: 뽑기요정, store: Last Ticket, likes: 7, images: [lottery-last-prize-penguin], text: '라스트원상 펭귄 데려왔습니다 ㅋㅋㅠㅠ 마지막 세 장 남아 있었어요' }
  - { age: 15h, author: mochi_seo, store: Tiny Shelf, kind: store, likes: 4, images: [shelf-miniature-desserts], text: 'All six miniature desserts are on the shelf, sold singly or as a set.' }
  - { age: 17h, author: bori_bear, store: Minty Marble, likes: 3, images: [capsule-hatching-chick], text: 'A mint capsule from the mint store, with a chick inside.' }
  - { age: 20h, author: yuna_spins, store: Foil and Fox, likes: 6, images: [keychains-fox-tote-bag], text: 'The fox keychain has moved onto my tote bag for good.' }
  - { age: 22h, author: panda_min, store: Lucky Twist, likes: 5, images: [capsule-panda-koala], text: 'Two spins, panda and koala, no duplicates.' }
  - { age: 25h, author: haneul.pulls, store: Foil and Fox, kind: store, likes: 3, images: [cards-butterfly-ultra-rare], text: 'A customer pulled the ultra-rare butterfly in our opening week. Two boxes from that case remain.' }
  - { age: 27h, author: dino_jun, store: Prize Parade, likes: 9, images: [lottery-a-prize-sauropod], text: 'A Prize on my first ticket. I carried it home like a newborn.' }
  - { age: 30h, author: grumpy_coin, store: Sunny Spin, likes: 1, text: 'The coin changer was out of order today, so bring a card.' }
  - { age: 33h, author: mochi_seo, store: Capsule Corner, likes: 4, images: [haul-dessert-capsules], text: 'Six dessert capsules at two in the morning. No regrets.' }
  - { age: 36h, author: 뽑기요정, store: Peach Pocket, kind: store, likes: 5, images: [keychains-rabbit-panda-cat], text: '토끼, 판다, 고양이키링 입고! 1인 2개까지 구매할 수 있어요.' }
  - { age: 39h, author: bori_bear, store: Tiny Shelf, likes: 6, images: [figure-carousel-horse-display-case], text: 'The limited carousel horse deserved its own case.' }
  - { age: 42h, author: yuna_spins, store: Orbit Capsules, likes: 3, images: [keychains-planet-rocket], text: 'One planet keychain for me, one rocket for my sister.' }
  - { age: 45h, author: panda_min, store: Acorn Attic, kind: store, likes: 4, images: [haul-forest-animals], text: 'The forest series has arrived. Five kinds, while they last.' }
  - { age: 48h, author: haneul.pulls, likes: 5, images: [cards-animal-binder], text: 'First binder page filled. Only eleven to go.' }
  - { age: 52h, author: captain_dal, store: Whale Pod Toys, kind: store, likes: 6, images: [figure-whale-display-case], text: 'Three limited whales came in today. No reservations, sorry!' }
  - { age: 56h, author: dino_jun, store: Mini Motor Club, likes: 2, images: [figure-locomotive-unboxed], text: 'Not a dinosaur, but the wheels on this locomotive really turn.' }
  - { age: 60h, author: mochi_seo, store: Sunny Spin, likes: 7, images: [capsule-opened-hedgehog], text: 'Look at this hedgehog. Just look at it.' }
  - { age: 64h, author: 뽑기요정, likes: 2, text: '홍대 근처에 포토카드 슬리브 파는 곳 아시는 분 계신가요?' }
  - { age: 68h, author: grumpy_coin, store: Mini Motor Club, kind: store, likes: 1, images: [shelf-mini-vehicles], text: 'Six new mini vehicles. Prices are on the shelf.' }
  - { age: 72h, author: bori_bear, store: Prize Parade, kind: store, likes: 5, images: [lottery-prize-lineup], text: 'New lottery on Saturday: teddy bear A Prize, robot B Prize, unicorn Last Prize.' }
  - { age: 77h, author: yuna_spins, store: Lucky Twist, likes: 4, images: [capsule-snowman], text: 'A snowman that will survive the spring.' }
  - { age: 82h, author: panda_min, store: Tiny Shelf, likes: 3, images: [figure-parrot-owl-duck], text: 'The bird committee is now in session.' }
  - { age: 87h, author: haneul.pulls, store: Moonlit Cards, kind: store, likes: 4, images: [cards-black-cat], text: 'Midnight set singles are in: black cat, ghost and crystal ball.' }
  - { age: 92h, author: mochi_seo, store: Peach Pocket, likes: 6, images: [figure-flamingo-unboxed], text: 'Even the box of this flamingo is too pretty to throw away.' }
  - { age: 98h, author: dino_jun, store: Dino Drawer, kind: store, likes: 5, images: [figure-t-rex], text: 'T-rex and sauropod are back in stock. The chick counts as a dinosaur too.' }
  - { age: 104h, author: 뽑기요정, store: Penguin Pulls, kind: store, likes: 3, images: [lottery-ocean-prizes], text: '바다 친구들 쿠지 시작! A상 돌고래, B상 꽃게, 라스트원상은 물범이에요.' }
  - { age: 110h, author: bori_bear, store: Capsule Corner, likes: 2, images: [capsule-opened-chipmunk], text: 'Hoped for the hedgehog, got the chipmunk, not even mad.' }
  - { age: 116h, author: yuna_spins, store: Sunny Spin, likes: 5, images: [haul-miniature-food], text: 'Lunch is served, at one-twelfth scale.' }
  - { age: 122h, author: grumpy_coin, likes: 6, images: [shelf-classic-toys], text: 'Twelve figures, and I remember the price of every one.' }
  - { age: 128h, author: panda_min, store: Orbit Capsules, likes: 3, text: 'The swap box by the door works. Left a duplicate frog and took home a panda pin.' }
  - { age: 135h, author: haneul.pulls, store: Orbit Capsules, likes: 4, images: [machine-cat-series], text: 'The cat machine is in the second row. You are welcome.' }
  - { age: 142h, author: mochi_seo, store: Whale Pod Toys, likes: 5, images: [capsule-octopus], text: 'Eight arms, ₩3,000.' }
  - { age: 149h, author: 뽑기요정, store: Dino Drawer, likes: 4, images: [figure-t-rex], text: '피규어 입고 소식 듣고 달려갔어요. 티라노 디테일이 최고예요!' }
  - { age: 156h, author: dino_jun, store: Moonlit Cards, likes: 2, images: [cards-unicorn], text: 'Unicorn, whale and rocket from one trade night.' }
  - { age: 163h, author: bori_bear, store: Penguin Pulls, likes: 6, images: [keychains-sea-animals], text: 'Busan souvenirs sorted: a dolphin, a crab and a blowfish keychain.' }
  - { age: 170h, author: captain_dal, store: Orbit Capsules, kind: store, likes: 8, images: [capsule-teddy-bear], text: 'Tiny bear series 2 starts on Friday. One in twenty is the rare one.' }
  - { age: 178h, author: yuna_spins, likes: 3, text: 'How do you all store empty capsules? I have a drawer that no longer closes.' }
  - { age: 186h, author: panda_min, store: Whale Pod Toys, likes: 4, images: [shelf-sea-collection], text: 'They keep all nine sea animals on display, so you can see what you are chasing.' }
  - { age: 194h, author: grumpy_coin, store: Prize Parade, likes: 2, text: 'Ten tickets, ten towels. At least I am dry.' }
  - { age: 202h, author: haneul.pulls, store: Lucky Twist, likes: 5, images: [capsule-space-series], text: 'Five space capsules in five spins. I have used up this year’s luck.' }
  - { age: 212h, author: 뽑기요정, store: Capsule Corner, likes: 7, images: [capsule-hatching-chick, capsule-snowman], text: '연남동 산책하다가 병아리랑 눈사람 뽑았어요 🐣⛄' }
  - { age: 222h, author: mochi_seo, store: Acorn Attic, likes: 3, images: [haul-forest-animals], text: 'A whole forest for the price of a dinner.' }
  - { age: 232h, author: dino_jun, store: Prize Parade, likes: 1, images: [lottery-prize-lineup], text: 'Saw next month’s line-up behind the counter. That robot is mine.' }
  - { age: 244h, author: bori_bear, store: Moonlit Cards, likes: 8, images: [cards-butterfly-ultra-rare, cards-dragon-ultra-rare], text: 'Both ultra rares in one display case. I only looked, I promise.' }
  - { age: 256h, author: yuna_spins, store: Tiny Shelf, likes: 4, images: [shelf-miniature-desserts], text: 'Never visit this shelf hungry.' }
  - { age: 270h, author: panda_min, store: Peach Pocket, likes: 2, images: [keychains-strawberry-avocado], text: 'Bought the avocado keychain for a friend. Keeping it.' }
  - { age: 284h, author: 뽑기요정, store: Mini Motor Club, likes: 3, images: [shelf-mini-vehicles], text: '조카 선물 사러 갔다가 제 미니카만 사 왔네요' }
  - { age: 300h, author: grumpy_coin, store: Lucky Twist, likes: 1, images: [capsule-panda-koala], text: 'Fourth koala. Anyone need a koala?' }
  - { age: 320h, author: haneul.pulls, store: Acorn Attic, likes: 5, images: [keychains-fox-tote-bag], text: 'The owner wrapped a single keychain like a birthday present.' }
  - { age: 340h, author: mochi_seo, store: Sunny Spin, likes: 2, images: [haul-miniature-food], text: 'The miniature food machines are at the very back, past the stairs.' }
  - { age: 365h, author: dino_jun, store: Whale Pod Toys, likes: 4, images: [figure-whale-display-case], text: 'Saving up for this whale. Please nobody buy it.' }
  - { age: 390h, author: degul_mod, likes: 9, text: 'Welcome to Degul! Tag the store in your post so that other collectors can find it.' }
