number: 610/4559/7
title: EAL Level 2 Extended Technical Occupational Entry in Fabrication and Welding (Diploma)
body: Excellence, Achievement & Learning Limited
level: "2"
sector: 4
