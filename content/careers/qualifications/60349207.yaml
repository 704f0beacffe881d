number: 603/4920/7
title: Pearson BTEC Level 3 National Diploma in Sport and Outdoor Activities
body: Pearson Education Ltd
level: "3"
sector: 8
