- member: yuna_spins
  stores: [Tiny Shelf, Acorn Attic, Whale Pod Toys]
  goods: [sauropod, tiny bear]
- member: dino_jun
  stores: [Prize Parade]
  goods: [sauropod]
