number: 610/1068/6
title: AIM Qualifications Level 3 Diploma in Professional Interior Design
body: AIM Qualifications
level: "3"
sector: 9
