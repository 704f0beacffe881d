number: 603/3066/1
title: AIM Qualifications Level 3 Diploma in Games, Animation and VFX Skills
body: AIM Qualifications
level: "3"
sector: 9
