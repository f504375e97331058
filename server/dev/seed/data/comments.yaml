# `post` is the start of a post's text. The comments of a post are listed oldest first.
- post: Got the rare one!
  comments:
    - age: 10m
      author: haneul.pulls
      text: No way! Which machine was it?
      replies:
        - { age: 8m, author: bori_bear, text: 'Second row, by the window. It was still half full.' }
    - age: 7m
      author: dino_jun
      text: Will there be more this week?
      deleted: true
      replies:
        - { age: 5m, author: captain_dal, text: We refill that one on Friday at noon. }
    - { age: 3m, author: mochi_seo, text: Congratulations! Nine spins and counting for me. }
- post: Went in for one keychain
  comments:
    - { age: 48m, author: panda_min, text: That is exactly how the shop is meant to work. }
    - { age: 31m, author: dino_jun, text: Excellent choice of T-rex. }
- post: 오늘 키링을 뽑았어요
  comments:
    - age: 100m
      author: mochi_seo
      text: 아보카도 아직 남아 있나요?
      replies:
        - { age: 92m, author: 뽑기요정, text: '네, 아직 넉넉해요!' }
- post: The little ghost
  comments:
    - age: 170m
      author: yuna_spins
      text: How long does the glow last?
      replies:
        - { age: 25m, author: mochi_seo, text: About an hour after a minute under a lamp. }
- post: 'Restocked: the space series'
  comments:
    - { age: 200m, author: haneul.pulls, text: On my way. Save me an astronaut. }
- post: Has anyone seen the sauropod
  comments:
    - age: 5h
      author: bori_bear
      text: We have eleven tickets left at Prize Parade.
      replies:
        - { age: 290m, author: dino_jun, text: Leaving work early. }
- post: Finally finished the whole sea set
  comments:
    - age: 400m
      author: captain_dal
      text: The first full set we have seen this month!
      replies:
        - { age: 390m, author: yuna_spins, text: 'Thank you! The octopus took eleven tries.' }
    - { age: 50m, author: panda_min, text: So jealous. I am only missing the crab. }
- post: Forty packs
  comments:
    - { age: 8h, author: haneul.pulls, text: The whole shop heard you. }
- post: 홍대 근처에 포토카드
  comments:
    - { age: 63h, author: haneul.pulls, text: 합정 Moonlit Cards에 사이즈별로 있어요. }
- post: How do you all store
  comments:
    - { age: 177h, author: captain_dal, text: Bring them back! There is a recycling bin by our door. }
    - { age: 176h, author: mochi_seo, text: They make good pots for tiny succulents. }
    - { age: 170h, author: grumpy_coin, text: Get a bigger drawer. }
