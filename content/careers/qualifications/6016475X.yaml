number: 601/6475/X
title: UAL Level 3 Extended Diploma in Music Performance & Production
body: University of the Arts London
level: "3"
sector: 9
