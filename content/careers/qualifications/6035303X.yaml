number: 603/5303/X
title: "UAL Level 3 Extended Diploma in Creative Practice: Art, Design & Communication"
body: University of the Arts London
level: "3"
sector: 9
