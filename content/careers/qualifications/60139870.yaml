number: 601/3987/0
title: UAL Level 3 Extended Diploma in Creative Media Production & Technology
body: University of the Arts London
level: "3"
sector: 9
