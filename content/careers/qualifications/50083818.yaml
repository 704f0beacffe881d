number: 500/8381/8
title: IWFM Level 4 Diploma in Facilities Management
body: Institute of Workplace and Facilities Management
level: "4"
sector: 15
