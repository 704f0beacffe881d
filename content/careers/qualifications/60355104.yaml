number: 603/5510/4
title: Gateway Qualifications Level 3 Certificate in Residential Letting and Property Management
body: Gateway Qualifications Limited
level: "3"
sector: 7
