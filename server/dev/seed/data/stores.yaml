# `position` is latitude and longitude. `closed` lists weekdays, where Monday is 1.
- name: Orbit Capsules
  owner: captain_dal
  age: 2160h
  categories: [capsule_toys, figures]
  position: [37.5535, 126.9215]
  address: 18 Jandari-ro 6-gil, Mapo-gu, Seoul
  description: 180 machines, refilled every Friday at noon.
  tags: [Hongdae, 홍대, swap box, card payment]
  phone: 02-123-4567
  website: orbit.example.com
  hours: { opens: '11:00', closes: '22:00' }
  images: [stores/orbit-capsules, posts/machine-cat-series, posts/capsule-space-series, posts/shelf-classic-toys]
- name: Acorn Attic
  owner: panda_min
  age: 2000h
  categories: [character_goods, figures]
  position: [37.5565, 126.9268]
  address: 31 Wausan-ro 29-gil, Mapo-gu, Seoul
  description: A second-floor room of forest friends, keychains and small plush. Mind the low beam.
  tags: [Hongdae, 홍대, keychain, plush]
  phone: 02-123-4568
  hours: { opens: '13:00', closes: '21:00', closed: [1] }
  images: [stores/acorn-attic, posts/shelf-forest-collection]
- name: Capsule Corner
  owner: mochi_seo
  age: 1800h
  categories: [capsule_toys]
  position: [37.5618, 126.9236]
  address: 242 Donggyo-ro, Mapo-gu, Seoul
  description: Unstaffed and open all night, right by the Yeonnam park path. Coin changer inside.
  tags: [Hongdae, 홍대, Yeonnam, 24 hours]
  hours: { opens: '00:00', closes: '00:00' }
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
  hours: { opens: '14:00', closes: '01:00' }
  images: [stores/moonlit-cards, posts/cards-animal-binder]
- name: Prize Parade
  owner: bori_bear
  age: 1500h
  categories: [lottery_prize_goods, figures]
  position: [37.5484, 126.9228]
  address: 77 Dongmak-ro, Mapo-gu, Seoul
  description: New lotteries on release day. The remaining tickets are on the board by the door.
  tags: [Hongdae, 홍대, Sangsu, 쿠지]
  hours: { opens: '12:00', closes: '21:00', closed: [2] }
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
  hours: { opens: '10:00', closes: '20:00' }
  images: [stores/whale-pod-toys, posts/shelf-sea-collection]
- name: Tiny Shelf
  owner: mochi_seo
  age: 1100h
  categories: [figures, other]
  position: [37.5472, 127.0475]
  address: 12 Seoulsup 4-gil, Seongdong-gu, Seoul
  description: Miniatures, display cases and risers for small collections.
  tags: [Seongsu, 성수, miniatures, display cases]
  hours: { opens: '12:00', closes: '19:00', closed: [1, 2] }
  images: [stores/tiny-shelf, posts/shelf-miniature-desserts]
- name: Peach Pocket
  owner: 뽑기요정
  age: 950h
  categories: [character_goods, capsule_toys]
  position: [37.5421, 127.0553]
  address: 서울특별시 성동구 연무장길 45
  description: 키링과 스티커가 가득한 성수동 소품샵이에요. 매주 수요일에 신상품이 들어옵니다.
  tags: [성수, Seongsu, 키링]
  hours: { opens: '11:30', closes: '20:30' }
  images: [stores/peach-pocket, posts/keychains-strawberry-avocado]
- name: Lucky Twist
  owner: dino_jun
  age: 800h
  categories: [capsule_toys]
  position: [37.4996, 127.0277]
  address: 9 Gangnam-daero 96-gil, Gangnam-gu, Seoul
  description: Jumbo capsules, one minute from Gangnam Station exit 11.
  tags: [Gangnam, 강남, jumbo capsules]
  hours: { opens: '09:00', closes: '23:00' }
  images: [stores/lucky-twist]
- name: Mini Motor Club
  owner: grumpy_coin
  age: 700h
  categories: [figures]
  position: [37.4848, 127.0178]
  address: 304 Hyoryeong-ro, Seocho-gu, Seoul
  description: Die-cast cars and model trains on the ninth floor.
  tags: [Gangnam, 강남, die-cast, trains]
  images: [stores/mini-motor-club, posts/shelf-mini-vehicles]
- name: Sunny Spin
  owner: bori_bear
  age: 560h
  categories: [capsule_toys, character_goods]
  position: [37.5648, 126.9858]
  address: 41 Myeongdong-gil, Jung-gu, Seoul
  description: A bright wall of machines in the middle of Myeongdong.
  tags: [Myeongdong, card payment]
  hours: { opens: '10:00', closes: '22:00' }
  images: [stores/sunny-spin]
- name: Dino Drawer
  owner: dino_jun
  age: 400h
  categories: [figures, trading_cards]
  position: [37.5712, 126.9745]
  address: 19 Saemunan-ro 5-gil, Jongno-gu, Seoul
  description: Dinosaur figures and cards, sorted by period.
  tags: [Gwanghwamun, dinosaurs]
  hours: { opens: '10:00', closes: '19:00', closed: [7] }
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
  hours: { opens: '11:00', closes: '22:00' }
  images: [stores/penguin-pulls, posts/lottery-ocean-prizes]
- name: Last Ticket
  owner: grumpy_coin
  age: 96h
  categories: [lottery_prize_goods]
  position: [35.1618, 129.1603]
  address: 24 Gunam-ro, Haeundae-gu, Busan
  description: Late-night lotteries on the way to the beach.
  tags: [Haeundae, Busan]
  hours: { opens: '17:00', closes: '03:00' }
  images: [stores/last-ticket]
- name: Foil and Fox
  owner: haneul.pulls
  age: 52h
  categories: [trading_cards, character_goods]
  position: [37.5577, 126.9368]
  address: 14 Yonsei-ro 7-gil, Seodaemun-gu, Seoul
  description: Booster boxes, foils and a grading drop-off.
  tags: [Sinchon, card sleeves, 포토카드]
  hours: { opens: '12:00', closes: '22:00' }
  images: [stores/foil-and-fox]
- name: Minty Marble
  owner: panda_min
  age: 30h
  categories: [capsule_toys]
  position: [37.5452, 127.0571]
  address: 113 Achasan-ro, Seongdong-gu, Seoul
  description: Just opened by Seongsu Station with 90 machines.
  tags: [Seongsu, 성수, new]
  images: [stores/minty-marble]
