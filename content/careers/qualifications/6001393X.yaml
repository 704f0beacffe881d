number: 600/1393/X
title: VTCT Skills Level 2 Diploma in Hair and Media Make-Up
body: VTCT Skills
level: "2"
sector: 7
