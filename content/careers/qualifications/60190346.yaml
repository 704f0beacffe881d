number: 601/9034/6
title: EAL Level 2 Diploma in Machining (Foundation Knowledge)
body: Excellence, Achievement & Learning Limited
level: "2"
sector: 4
