number: 601/7437/7
title: Pearson BTEC Level 3 National Extended Diploma in Applied Science
body: Pearson Education Ltd
level: "3"
sector: 2
