number: 601/0487/9
title: NOCN Level 2 Diploma in Building Maintenance, Multi-Trade Repair and Refurbishment Operations (Construction)
body: NOCN
level: "2"
sector: 5
