type: staged
title: Plan a garden pond
concepts: [area, volume, scale, plans-elevations]
minutes: 7
situation: You work for a garden designer. A client wants a round pond with straight sides. You prepare the order, using π = 3.14.
stages:
  - id: size
    text: The plan has a scale of 1:50. On it, the pond is 8 cm across.
    ask: What is the real diameter?
    next: edge
    choices:
      - wrong: 0.16 m
        follows: That divides by the scale. Multiply to get 400 cm, which is 4 m.
      - best: 4 m
        follows: 8 × 50 is 400 cm, which is 4 m.
      - wrong: 40 m
        follows: That is wider than the garden. 400 cm is 4 m.
  - id: edge
    text: Edging goes all round the pond. It is sold in whole metres.
    ask: How much do you order?
    next: water
    diagram: { kind: circle, title: The pond, diameter: 4, unit: m }
    choices:
      - wrong: 7 m
        follows: That uses the radius. The edging goes only about halfway round.
      - wrong: 12 m
        follows: The circumference is 12.56 m. There is a gap of over half a metre.
      - best: 13 m
        follows: The circumference is 12.56 m. You round up, and it fits.
  - id: water
    text: The pond is 4 m across and 0.5 m deep. The size of the pump depends on the volume.
    ask: What volume do you give?
    next: view
    choices:
      - best: 6.28 m³
        follows: The radius is 2 m. 3.14 × 2 × 2 × 0.5 is 6.28.
      - wrong: 12.56 m³
        follows: The supplier says that is the area of the top. She goes through it with you.
        next: radius
      - wrong: 25.12 m³
        follows: The supplier says that is a very large pump. She asks what radius you used.
        next: radius
  - id: radius
    text: The supplier says, "Multiply π by the radius, by the radius again, and by the depth."
    ask: Which sum is right?
    next: view
    choices:
      - best: 3.14 × 2 × 2 × 0.5
        follows: Yes. The volume is 6.28 m³, so a smaller pump will do.
      - wrong: 3.14 × 4 × 4 × 0.5
        follows: 4 m is the diameter. With a radius of 2 m, the volume is 6.28 m³.
  - id: view
    text: The builder asks for a side elevation of the hole.
    ask: What do you draw?
    choices:
      - wrong: A circle that is 4 m across
        follows: That is the plan. It does not show how deep to dig.
      - best: A rectangle, 4 m by 0.5 m
        follows: From the side, a cylinder is a rectangle. The builder can see the depth.
